import type { Translation } from '../types';

export const es: Translation = {
  none: 'No hay',
  header: {
    pageTitle: 'Roadseal: verificar grabaciones',
    reportTitle: 'Informe de verificación de la grabación',
    privacy: 'Se verifica en este navegador. No se sube nada.',
    language: 'Idioma',
    toggleTheme: 'Cambiar entre tema claro y oscuro',
  },
  start: {
    headline: '¿Se ha alterado esta grabación?',
    headlineAccent: 'Compruébelo en segundos.',
    lead: 'Verifique los clips de la dashcam Roadseal. No necesita aplicación ni cuenta.',
    dropTitle: 'Suelte aquí el ZIP del conductor',
    dropHint: 'O su carpeta, o manifest.json junto con los vídeos.',
    choose: 'Elegir archivos',
    checks: {
      files: {
        title: 'Cada byte',
        body: 'Cada vídeo y su traza GPS se comparan con el sello creado al conducir.',
      },
      chain: {
        title: 'El orden',
        body: 'Los clips van encadenados: se nota si uno se quita, se añade o se mueve.',
      },
      receipts: {
        title: 'La hora',
        body: 'El servidor firmó cada sello al recibirlo, lo que indica desde cuándo existe.',
      },
    },
    limits:
      'La verificación revela los cambios posteriores al sellado; no puede demostrar que la escena o el GPS fueran auténticos.',
  },
  progress: {
    title: 'Verificando la grabación',
    body: 'Se está comparando cada clip con su sello.',
    opening: 'Abriendo…',
    count: 'Clips verificados: {{completed}} de {{total}}',
    cancel: 'Cancelar',
  },
  unreadable: {
    title: 'No se ha podido leer',
    note: 'No se ha verificado nada, así que esto no dice nada sobre la grabación.',
    causes: {
      invalid_json:
        'El manifiesto está incompleto o dañado. Pida de nuevo el ZIP al conductor, o un enlace.',
      invalid_field:
        'Falta un campo del manifiesto o su formato es incorrecto. Pida de nuevo el ZIP al conductor, o un enlace.',
      unsupported_format: 'Esta página no reconoce el formato o la versión del manifiesto.',
      no_segments: 'El manifiesto no contiene clips. Pida al conductor que vuelva a exportar.',
      multiple_trips: 'El manifiesto mezcla varios trayectos. Pida una exportación por trayecto.',
      too_many_segments: 'El manifiesto contiene más de 5000 clips. Pida un tramo más corto.',
      manifest_too_large: 'El manifiesto supera los 64 MiB. Pida un tramo más corto.',
      video_too_large: 'Un vídeo supera los 256 MiB, más que cualquier clip de Roadseal.',
      too_many_files: 'Hay más de 20 000 archivos. Elija solo la exportación.',
      manifest_not_found:
        'Falta manifest.json, y sin él no se puede verificar un vídeo. Elija un único ZIP completo, o el manifiesto junto con los vídeos.',
      multiple_manifests:
        'Estos archivos contienen varias exportaciones. Verifíquelas de una en una.',
      invalid_archive: 'El ZIP está incompleto o dañado. Vuelva a descargarlo o pida un enlace.',
      archive_too_large: 'Al descomprimirse, el ZIP ocupa mucho más que una exportación.',
      unreadable_file:
        'No se ha podido abrir un archivo. Si el ZIP tiene contraseña, descomprímalo antes.',
      invalid_keys: 'No se han podido leer las claves del servidor. Inténtelo más tarde.',
    },
  },
  access: {
    share_not_found: {
      title: 'Este enlace no existe',
      body: 'Compruebe que ha copiado la dirección completa o pida otro enlace al conductor.',
    },
    share_revoked: {
      title: 'Este enlace se ha revocado',
      body: 'El conductor ha dejado de compartir la grabación. Pida otro enlace. Si ya tiene un ZIP, aún puede verificarlo.',
    },
    share_expired: {
      title: 'Este enlace ha caducado',
      body: 'Pida otro enlace al conductor. Si ya tiene un ZIP, aún puede verificarlo.',
    },
    server_unavailable: {
      title: 'No se ha podido descargar la grabación',
      body: 'El servidor no ha respondido. Revise su conexión y vuelva a intentarlo.',
    },
    insecure_context: {
      title: 'Esta página necesita una conexión segura',
      body: 'Su navegador solo verifica archivos en direcciones que empiezan por https://.',
    },
  },
  verdict: {
    label: 'Resultado',
    pass: 'Intacta y confirmada en un plazo de {{delay}} tras grabarse',
    incomplete: 'No hay cambios, pero falta parte de la grabación',
    unconfirmed: 'Los clips coinciden con sus sellos, pero no todos están confirmados',
    clockAhead: 'Intacta, pero el reloj del teléfono iba adelantado',
    late: 'Intacta, pero confirmada con retraso',
    notes: 'Los clips están intactos, pero no todo queda acreditado',
    modified_one: 'Modificada: el clip {{number}} no es el que se selló',
    modified_other: 'Modificada: {{count}} clips no son los que se sellaron',
    missing_one: 'Incompleta: falta el vídeo del clip {{number}}',
    missing_other: 'Incompleta: faltan los vídeos de {{count}} clips',
    covers_one: '1 clip, {{range}}.',
    covers_other: '{{count}} clips consecutivos, {{range}}.',
    claims_one: 'El manifiesto contiene 1 clip, {{range}}.',
    claims_other: 'El manifiesto contiene {{count}} clips, {{range}}.',
    localTime: 'Hora local según el teléfono: {{range}}.',
    unchangedSince:
      'Ningún vídeo, hora o posición ha cambiado desde la confirmación del servidor, completada el {{time}}.',
    lastConfirmed: 'La última confirmación del servidor es del {{time}}.',
  },
  findings: {
    link_hash_mismatch:
      'La hora, la duración o el hash registrados se cambiaron después del sellado.',
    prev_link_mismatch:
      'El eslabón con el clip anterior está roto: se quitó, añadió o movió un clip.',
    sequence_mismatch: 'La posición en la cadena no sigue a la del clip anterior.',
    index_mismatch: 'El número de clip no sigue al del clip anterior.',
    gps_mismatch: 'Las posiciones o velocidades difieren de las que se sellaron.',
    receipt_invalid: 'La firma del servidor no coincide: este no es el registro que confirmó.',
    file_mismatch:
      'El vídeo difiere del que se selló. Las aplicaciones de mensajería suelen recodificar los vídeos: pida al conductor el ZIP original o un enlace.',
    file_absent:
      'El manifiesto incluye un vídeo que no está entre los archivos. Pida el ZIP completo o un enlace.',
    interrupted:
      'La grabación se interrumpió y no se guardó ningún vídeo. El teléfono selló ese hecho.',
    pruned: 'Sin vídeo. Según el teléfono, la grabación en bucle lo borró para liberar espacio.',
    deleted: 'Sin vídeo. Según el teléfono, el conductor lo eliminó.',
    none: 'Sin confirmación del servidor, por lo que el sello pudo crearse en cualquier momento.',
    unverified:
      'La confirmación usa una clave que este servidor no conoce, por lo que la hora no queda acreditada.',
    keys_unavailable:
      'No se han podido cargar las claves del servidor, así que no se ha verificado ninguna confirmación. Recargue la página y vuelva a intentarlo. ({{detail}})',
    clock_mismatch:
      'La confirmación es anterior al final declarado de la grabación: el reloj del teléfono iba adelantado hasta {{delay}}. Guíese por la hora del servidor: {{time}}.',
    delayed:
      'La confirmación llegó hasta {{delay}} después de grabar, algo habitual al conducir sin conexión. Solo se acredita que no hay cambios desde el {{time}}.',
    gps_withheld:
      'Se sellaron datos GPS con la grabación, pero se han omitido: la ruta y la velocidad están incompletas.',
    time_inconsistent:
      'Las horas no encajan en un único trayecto continuo. Compárelas en la lista de clips.',
    uncovered_file: 'Sin sello que lo cubra, por lo que no se muestra como prueba: {{files}}',
  },
  checks: {
    files: {
      success: 'Los archivos coinciden con sus sellos',
      warning: 'No se incluyen todos los vídeos',
      error: 'No todos los clips coinciden con su sello',
      detail: 'Intactos: {{completed}} de {{total}}',
    },
    chain: {
      success: 'La cadena está completa',
      successDetail: 'Cada clip enlaza con el anterior',
      error: 'La cadena está rota',
      errorDetail: 'Se cambió, quitó o movió un registro',
      gaps_one: 'Con 1 interrupción en la grabación',
      gaps_other: 'Con {{count}} interrupciones en la grabación',
    },
    receipts: {
      success: 'Confirmada por el servidor',
      warning: 'No todo se confirmó a tiempo',
      error: 'Una confirmación no es auténtica',
      detail: '{{completed}} de {{total}} en un plazo de {{delay}}',
      noneTimely: 'La hora de grabación no queda acreditada',
    },
  },
  status: {
    intact: 'Intacto',
    modified: 'Modificado',
    missing: 'Ausente',
    pruned: 'Depurado',
    deleted: 'Eliminado',
  },
  receiptStatus: {
    valid: 'Válido',
    delayed: 'Válido, más de 10 minutos después de grabar',
    clock_mismatch: 'Válido; el reloj del teléfono iba adelantado',
    unverified: 'Sin verificar: no hay clave de confianza',
    none: 'No hay',
    invalid: 'Firma no válida',
  },
  actions: {
    print: 'Imprimir informe',
    checkOther: 'Verificar otros archivos',
    downloadAll: 'Descargar todo (ZIP)',
    downloadClip: 'Descargar el clip {{number}}',
    preparing: 'Preparando…',
    downloadFailed: 'La descarga ha fallado. Vuelva a intentarlo. ({{detail}})',
    retry: 'Reintentar',
    checkedAt: 'Verificado el {{time}} en {{host}}.',
    linkExpires: 'Este enlace caduca el {{time}}. Descargue los originales para conservarlos.',
  },
  player: {
    play: 'Reproducir',
    pause: 'Pausar',
    previous: 'Clip anterior',
    next: 'Clip siguiente',
    rate: 'Velocidad de reproducción: {{rate}}×',
    units: 'Unidad de velocidad: {{unit}}',
    fullScreen: 'Pantalla completa',
    loading: 'Cargando el clip…',
    overlay: 'Hora, posición y velocidad',
    noGps: 'sin GPS',
    unplayable: {
      title: 'Este navegador no puede reproducir el clip',
      body: 'Aun así se ha verificado y está intacto. Descárguelo para verlo en un reproductor.',
    },
    loadFailed: {
      title: 'No se ha podido cargar el clip',
      body: 'Estaba intacto al verificarlo. Recargue la página para reintentarlo. ({{detail}})',
    },
    modified: {
      title: 'Este clip no se reproduce',
      body: 'No coincide con su sello, así que no se muestra como prueba.',
    },
    absent: {
      title: 'Este clip no tiene vídeo',
      body: 'Solo se incluye su registro. El resultado de arriba explica por qué.',
    },
  },
  timeline: {
    position: 'Posición en la grabación',
    topSpeed: 'Velocidad GPS, hasta {{speed}}',
    noSpeed: 'Sin velocidad GPS',
    impact_one: 'Impacto declarado, {{peak}} g',
    impact_other: '{{count}} impactos declarados, hasta {{peak}} g',
  },
  route: {
    title: 'Ruta',
    description: 'Ruta de {{distance}} trazada con las posiciones GPS selladas',
    empty: 'No hay posiciones GPS verificadas que trazar.',
    hint: 'Elija un punto para ir a él',
    dashed: 'GPS débil o ausente',
    impact: 'Impacto declarado',
    north: 'N',
  },
  clips: {
    title: 'Clips',
    number: 'Clip {{number}}',
    numbers_one: 'Clip {{numbers}}',
    numbers_other: 'Clips {{numbers}}',
    gap: 'Sin grabar durante {{duration}}',
  },
  sealed: {
    title: 'Sellado con la grabación',
    claimedTitle: 'Según el manifiesto',
    recorded: 'Grabación',
    lastConfirmation: 'Última confirmación',
    firstPosition: 'Primera posición',
    atImpact: 'En el impacto declarado',
    lastPosition: 'Última posición',
    gaps: 'Interrupciones',
    gap: '{{duration}} antes del clip {{number}}',
  },
  reported: {
    title: 'Declarado por el teléfono, sin sellar',
    impacts: 'Impactos',
    impact: '{{peak}} g, {{time}}',
    localTime: 'Hora local',
    camera: 'Cámara',
    cameras: { rear: 'Cámara principal del teléfono', front: 'Cámara de selfis del teléfono' },
    audio: 'Audio',
    audioOn: 'Con sonido',
    audioOff: 'Sin sonido',
    exported: 'Exportación',
    size: '{{size}} bytes',
    states: {
      sealed: 'Conservado',
      pruned: 'Borrado por la grabación en bucle',
      deleted: 'Eliminado por el conductor',
      missing: 'Perdido',
    },
    protectReasons: { impact: 'Protegido tras un impacto', manual: 'Protegido por el conductor' },
  },
  method: {
    title: 'Cómo se ha verificado',
    files:
      'Este navegador ha calculado el hash SHA-256 de cada vídeo y traza GPS, y lo ha comparado con el sello que creó el teléfono al terminar el clip.',
    chain:
      'Cada sello incluye el anterior. Se han recalculado todos, de modo que se nota cualquier clip cambiado, quitado o reordenado.',
    receipts:
      'El servidor firmó cada sello con la hora de llegada (Ed25519). Las firmas se comprueban con las claves de este servidor, nunca con una clave de los archivos.',
  },
  limits: {
    title: 'Lo que esta verificación no acredita',
    scene: 'Que la cámara captara una escena real a la hora indicada.',
    gps: 'Que el GPS del teléfono diera posiciones y velocidades verdaderas.',
    completeness: 'Que estos sean todos los clips del trayecto. Puede haber otros antes o después.',
    operator:
      'Que el operador del servidor sea honesto. La verificación confía en su clave y su reloj.',
  },
  records: {
    title: 'Hashes y recibos',
    show: 'Mostrar',
    hide: 'Ocultar',
    format: 'Formato',
    chainId: 'ID de la cadena',
    tripId: 'ID del trayecto',
    file: 'Archivo',
    id: 'ID / secuencia',
    time: 'Inicio / duración',
    sha256: 'SHA-256 del vídeo',
    gpsDigest: 'Hash del GPS',
    prevLinkHash: 'Eslabón anterior',
    linkHash: 'Hash del eslabón',
    receipt: 'Recibo del servidor',
    receivedAt: 'Recepción / ID de clave',
    signature: 'Firma',
    reported: 'Declarado, sin sellar',
  },
};
