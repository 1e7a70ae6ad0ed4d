import type { Translation } from '../../types';
import type { settings as source } from '../en/settings';

export const settings: Translation<typeof source> = {
  title: 'Ajustes',
  usage: '{{used}} de {{total}}',
  recording: {
    section: 'Grabación',
    camera: 'Cámara',
    rear: 'Trasera',
    front: 'Frontal',
    audio: 'Grabar audio',
    locked: 'Bloqueado al grabar',
    microphoneMessage:
      'Permite el micrófono en los ajustes del teléfono y luego activa Grabar audio.',
    autoStart: 'Grabar al abrir',
    autoStartDescription: 'Empieza en cuanto abres Roadseal',
    loop: 'Espacio del bucle',
    loopDescription: 'Aprox. {{duration}}; luego se sustituyen los clips más antiguos',
    lowerLoopTitle: '¿Reducir el bucle a {{size}}?',
    lowerLoopMessage:
      'Tus clips ocupan {{used}}. Los más antiguos sin proteger se borrarán del teléfono, aunque no tengan copia de seguridad.',
    lowerLoopConfirm: 'Reducir y borrar clips',
    impact: 'Sensibilidad a impactos',
    impactDescription: 'Un valor bajo protege más a menudo',
    permissions: 'Permisos del teléfono',
    permissionsDescription: 'Cámara, ubicación y notificaciones',
  },
  backup: {
    section: 'Copia de seguridad',
    wifiOnly: 'Subir solo con wifi',
    protectedOnCellular: 'Clips protegidos con datos móviles',
    protectedOnCellularDescription: 'Unos 70 MB por impacto',
    sealNote:
      'El sello de cada clip (menos de 1 KB) y la hora y fuerza de cada impacto (sin vídeo ni ubicación) se envían al momento por cualquier red, para que el servidor confirme su hora.',
  },
  storage: {
    section: 'Almacenamiento',
    phone: 'En este teléfono',
    phoneDescription: 'Protegido: {{size}}',
    backup: 'En tu copia',
    backupUnknown: 'Se muestra con conexión',
    nearlyFull: 'Casi llena',
  },
  cleanup: {
    title: 'Espacio de la copia',
    onceSection: 'Liberar espacio ahora',
    olderThan: 'Quitar clips sin proteger de hace más de',
    days_one: '{{count}} día',
    days_other: '{{count}} días',
    remove: 'Quitar de la copia',
    removeTitle: '¿Quitar los clips de hace más de {{age}}?',
    warning:
      'Los clips sin proteger de esa antigüedad saldrán de tu copia para siempre. Los que ya no estén en el teléfono no se podrán recuperar.',
    removed_one: 'Se quitó {{count}} clip y se liberaron {{size}}.',
    removed_other: 'Se quitaron {{count}} clips y se liberaron {{size}}.',
    nothingRemoved: 'No había clips sin proteger tan antiguos.',
    ruleSection: 'A partir de ahora',
    rule: 'Limpieza automática',
    ruleOff: 'Nunca',
    ruleAfter: 'Tras {{age}}',
    ruleTitle: '¿Quitar siempre los clips tras {{age}}?',
    note: 'Los clips protegidos y los de un enlace activo se conservan siempre. No se borra nada del teléfono.',
  },
  evidence: {
    section: 'Pruebas',
    verifyAll: 'Verificar todas las grabaciones',
    shares: 'Enlaces compartidos',
  },
  display: {
    section: 'Pantalla',
    units: 'Unidades',
    theme: 'Tema',
    themeNote: 'La pantalla Grabar siempre es oscura.',
    themes: {
      system: 'Sistema',
      dark: 'Oscuro',
      light: 'Claro',
    },
  },
  account: {
    section: 'Cuenta',
    providers: {
      email: 'Sesión iniciada con correo',
      google: 'Sesión iniciada con Google',
    },
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar sesión?',
    signOutMessage: 'Tus clips se quedan en este teléfono para cuando vuelvas a iniciar sesión.',
    signOutRecording: 'La grabación en curso se detendrá.',
    signOutPending_one:
      '{{count}} clip no tiene copia y no la tendrá hasta que vuelvas a iniciar sesión.',
    signOutPending_other:
      '{{count}} clips no tienen copia y no la tendrán hasta que vuelvas a iniciar sesión.',
  },
  information: 'Información',
};
