import type { Translation } from '../../types';
import type { verify as source } from '../en/verify';

export const verify: Translation<typeof source> = {
  title: 'Verificar',
  allRecordings: 'Todas las grabaciones',
  scope: {
    label: 'Qué verificar',
    segment: 'Este clip',
    trip: 'Todo el trayecto',
  },
  again: 'Verificar de nuevo',
  running: 'Comprobando los sellos…',
  progress: '{{completed}} de {{total}}',
  cancelled: {
    title: 'Comprobación cancelada',
    body: 'Repítela para obtener un resultado.',
  },
  failed: 'No se pudo terminar la comprobación',
  empty: {
    title: 'Aún no hay nada que verificar',
    body: 'Graba un trayecto y comprueba aquí sus sellos.',
  },
  summary: {
    intact_one: 'Este clip está tal como se grabó.',
    intact_other: 'Los {{count}} clips están tal como se grabaron.',
    modified: 'El clip {{number}} se modificó después de grabarse.',
    missing: 'Falta el vídeo del clip {{number}} y no consta por qué.',
    interrupted: 'La grabación se cortó durante el clip {{number}}, que no tiene vídeo.',
    pruned_one: '{{count}} clip ya no está en este teléfono. Nada se ha alterado.',
    pruned_other: '{{count}} clips ya no están en este teléfono. Nada se ha alterado.',
    deleted_one: 'Eliminaste {{count}} clip. Nada se ha alterado.',
    deleted_other: 'Eliminaste {{count}} clips. Nada se ha alterado.',
    inBackup_one: '{{count}} clip está en tu copia. Restáuralo para comprobar aquí su vídeo.',
    inBackup_other:
      '{{count}} clips están en tu copia. Restáuralos para comprobar aquí sus vídeos.',
    notBackedUp_one: '{{count}} clip no tiene copia. Puede que siga en el teléfono que lo grabó.',
    notBackedUp_other:
      '{{count}} clips no tienen copia. Puede que sigan en el teléfono que los grabó.',
    headMissing: 'Los sellos más recientes se quitaron o se rehicieron en este teléfono.',
  },
  firstProblem: 'Primer problema: clip {{number}}, {{time}}',
  files: {
    match: 'Archivos y sellos coinciden',
    checked: '{{checked}} de {{total}} comprobados, {{size}}',
    none: 'No hay vídeos que comprobar en este teléfono',
    modified_one: 'Un clip no coincide con su sello',
    modified_other: '{{count}} clips no coinciden con sus sellos',
    missing_one: 'Falta un archivo',
    missing_other: 'Faltan {{count}} archivos',
  },
  chain: {
    intact: 'La cadena está completa',
    intactDetail: 'Ningún sello quitado, añadido ni movido',
    broken: 'La cadena está rota',
    brokenDetail: 'Un sello se cambió, se quitó o se movió',
    forked: 'El servidor tiene otros sellos',
    forkedDetail: 'Estos clips no se pueden confirmar. Los próximos trayectos inician otra cadena.',
  },
  receipt: {
    valid: {
      title: 'Confirmado por el servidor',
      detail: 'En menos de {{delay}} tras grabar',
    },
    delayed: {
      title: 'Confirmado con retraso',
      detail: 'Hasta {{delay}} después de grabar; es habitual sin cobertura',
    },
    none: {
      title: 'Pendiente de confirmación',
      detail: '{{confirmed}} de {{total}} confirmados. El resto, cuando haya conexión.',
    },
    unverified: {
      title: 'Confirmación sin comprobar',
      detail: 'Conéctate una vez para obtener la clave del servidor',
    },
    clock_mismatch: {
      title: 'El reloj del teléfono iba adelantado',
      detail: 'El servidor recibió los sellos antes de la hora grabada',
    },
    invalid: {
      title: 'Una confirmación no es auténtica',
      detail: 'La firma del servidor no coincide con el clip',
    },
  },
  gaps: {
    title_one: '{{count}} interrupción en la grabación',
    title_other: '{{count}} interrupciones en la grabación',
    detail: '{{duration}} sin grabar en total',
    row: '{{duration}} sin grabar',
  },
  timeInconsistent: {
    title: 'Las horas no cuadran',
    detail: 'La hora o duración de un clip no encaja con los demás',
  },
  reason: {
    file_mismatch: 'El vídeo es distinto del que se selló.',
    gps_mismatch: 'Las posiciones GPS son distintas de las selladas.',
    link_hash_mismatch: 'Se cambió la hora, la duración o la huella del clip.',
    prev_link_mismatch: 'El sello no enlaza con el clip anterior.',
    sequence_mismatch: 'Se quitó o se movió un sello anterior.',
    index_mismatch: 'El clip está fuera de orden en su trayecto.',
    receipt_invalid: 'La firma del servidor no coincide con este clip.',
    file_absent: 'Falta el vídeo y no consta por qué.',
    interrupted: 'La grabación se cortó antes de guardar este clip.',
  },
  details: {
    sha256: 'Huella del vídeo (SHA-256)',
    linkHash: 'Sello',
    receivedAt: 'Recibido por el servidor',
    recoveredAt: 'Sellado al reiniciarse la app',
    open: 'Abrir clip',
  },
  export: 'Exportar pruebas',
  restoreOriginal: 'Restaurar el original de la copia',
};
