import type { Translation } from '../../types';
import type { record as source } from '../en/record';

export const record: Translation<typeof source> = {
  status: {
    idle: 'Listo',
    starting: 'Iniciando…',
    recording: 'REC {{elapsed}}',
    interrupted: 'En pausa',
    stopping: 'Sellando…',
    failed: 'Detenido',
  },
  gps: {
    good: 'GPS ±{{accuracy}}',
    weak: 'GPS débil',
    searching: 'Buscando GPS',
    none: 'Sin GPS',
    allow: 'Sin GPS · Permitir',
  },
  freeStorage: '{{size}} libres',
  loopKeeps: 'Bucle: {{duration}}',
  sealedCount_one: '{{count}} clip sellado',
  sealedCount_other: '{{count}} clips sellados',
  speedUnknown: 'Velocidad desconocida',
  start: 'Empezar a grabar',
  stop: 'Detener la grabación',
  protect: 'Proteger',
  protectHint: 'Protege los clips de antes, durante y después de este momento',
  protection: {
    impactCount_one: '{{count}} impacto',
    impactCount_other: '{{count}} impactos',
    clipCount_one: '{{count}} clip protegido',
    clipCount_other: '{{count}} clips protegidos',
    uploadNow: 'Subir ahora · unos {{size}}',
  },
  camera: {
    rear: 'Trasera',
    front: 'Frontal',
    rearLabel: 'Cámara trasera. Cambiar a la frontal',
    frontLabel: 'Cámara frontal. Cambiar a la trasera',
  },
  audio: {
    on: 'Con audio',
    off: 'Sin audio',
    onLabel: 'Con audio. Desactivar el audio',
    offLabel: 'Sin audio. Activar el audio',
  },
  announcements: 'Avisos',
  announcementsUnread_one: 'Avisos, {{count}} sin leer',
  announcementsUnread_other: 'Avisos, {{count}} sin leer',
  dim: {
    start: 'Atenuar la pantalla',
    end: 'Toca para iluminar',
    title: 'Pantalla atenuada',
  },
  setup: {
    title: 'Prepara este teléfono para grabar',
    body: 'Es cosa de un minuto.',
    action: 'Preparar la grabación',
  },
  cameraDenied: {
    title: 'Sin acceso a la cámara',
    body: 'Roadseal necesita la cámara para grabar tu trayecto. Tus clips guardados siguen aquí.',
  },
  microphoneDenied: {
    title: 'Sin acceso al micrófono',
  },
  stayOnScreen: {
    title: 'Mantén Roadseal en pantalla',
    body: 'El iPhone solo deja grabar a las apps que están en pantalla. Si cambias de app o lo bloqueas, Roadseal sella el clip, te avisa y continúa cuando vuelves.',
    confirm: 'Entendido, empezar',
  },
  notice: {
    more_one: '{{count}} mensaje más',
    more_other: '{{count}} mensajes más',
    impact: {
      title: 'Impacto detectado · {{force}}',
      body: 'Los clips de antes, durante y después están protegidos.',
    },
    protected: {
      title: 'Protegido',
      body: 'El bucle no sustituirá los clips de antes, durante y después.',
    },
    saved: 'Trayecto guardado',
    microphonePaused: {
      title: 'Micrófono en pausa',
      body: 'Lo usa una llamada u otra app. El vídeo sigue grabándose.',
    },
    cameraInterrupted: {
      title: 'Cámara interrumpida',
      body: 'El último clip está sellado. La grabación seguirá en cuanto la cámara quede libre.',
    },
    stalled: {
      title: 'No se está guardando vídeo',
      body: 'La cámara no responde. Cuando sea seguro, detén la grabación y vuelve a empezar.',
    },
    hot: {
      title: 'El teléfono está muy caliente',
      body: 'La grabación sigue con menos calidad. Apártalo del sol.',
    },
    storageLow: {
      title: 'Queda poco espacio',
      body: 'Se borran los clips sin proteger más antiguos para hacer sitio.',
    },
    loopCrowded: {
      title: 'Los clips protegidos llenan el bucle',
      body: 'Ahora solo conserva {{duration}} de conducción.',
      action: 'Ampliar a {{size}}',
    },
    clockAhead: {
      title: 'El reloj del teléfono va adelantado',
      body: 'Pon la fecha y la hora en automático para que se pueda confirmar la hora de tus clips.',
    },
    storageFull: {
      title: 'Almacenamiento lleno: libera espacio o desprotege clips',
      body: 'Roadseal no está grabando. Todo lo anterior está sellado.',
    },
    overheated: {
      title: 'Grabación detenida por calor',
      body: 'Todo lo anterior está sellado. Deja enfriar el teléfono y vuelve a empezar.',
    },
    failed: {
      title: 'La grabación se detuvo de forma inesperada',
      body: 'Los clips anteriores están sellados. Vuelve a empezar cuando sea seguro.',
    },
    startFailed: {
      title: 'No se pudo empezar a grabar',
      body: 'Cierra otras apps que usen la cámara e inténtalo de nuevo.',
    },
    recovered: {
      title: 'Tu última grabación se cortó',
      sealed: 'Roadseal se cerró mientras grababa. El último clip se recuperó y se selló.',
      missing:
        'Roadseal se cerró mientras grababa. El último clip no se pudo leer y figura como Ausente.',
      closed: 'Roadseal se cerró mientras grababa. Todos los clips anteriores están sellados.',
    },
    viewClips: 'Ver clips',
    less: 'Ver menos',
  },
  summary: {
    keep: 'Conservar',
    keepDetail: 'Los clips de ese momento siguen protegidos',
    keepAround: 'Conservar dos minutos antes y después',
    keepAroundDetail: 'Protege más, como suele pedir la policía',
    release: 'Liberar',
    releaseDetail: '¿Solo un bache? Desprotege los clips, y otros nuevos podrán sustituirlos',
    decision: 'Qué conservar',
    title_one: '{{count}} impacto en este trayecto',
    title_other: '{{count}} impactos en este trayecto',
    watch: 'Ver',
    protected: 'Protegido',
    unprotected: 'Desprotegido',
    protectAll: 'Proteger todos',
    unprotectAll: 'Desproteger todos',
  },
};
