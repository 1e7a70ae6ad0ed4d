import type { Translation } from '../../types';
import type { notifications as source } from '../en/notifications';

export const notifications: Translation<typeof source> = {
  recording: {
    channelName: 'Grabación',
    title: 'Roadseal está grabando',
    body: 'Tu trayecto se sella cada 30 segundos.',
    stopLabel: 'Detener',
    protectLabel: 'Proteger',
  },
  impact: {
    title_one: 'Impacto detectado · sigue grabando',
    title_other: '{{count}} impactos detectados · sigue grabando',
    body_one: '{{force}} a las {{time}}. Sus clips están protegidos.',
    body_other: 'El mayor: {{force}} a las {{time}}. Sus clips están protegidos.',
  },
  alertChannelName: 'Alertas de grabación',
  alerts: {
    watchdog: {
      title: 'Puede que la grabación se haya detenido',
      body: 'Roadseal lleva más de un minuto sin sellar un clip. Ábrelo cuando sea seguro.',
    },
    stalled: {
      title: 'No se está grabando',
      body: 'La cámara ha dejado de enviar vídeo. Cuando sea seguro, detén la grabación y vuelve a iniciarla.',
    },
    camera_unavailable: {
      title: 'Grabación en pausa',
      body: 'La cámara no está disponible. La grabación seguirá en cuanto quede libre.',
    },
    app_in_background: {
      title: 'Grabación en pausa',
      body: 'Este teléfono solo graba con Roadseal en pantalla. Vuelve a la app para continuar.',
    },
    storage_full: {
      title: 'Grabación detenida',
      body: 'Almacenamiento lleno: libera espacio o desprotege clips',
    },
    overheated: {
      title: 'Grabación detenida',
      body: 'El teléfono está demasiado caliente. Apártalo del sol y deja que se enfríe.',
    },
    error: {
      title: 'Grabación detenida',
      body: 'Algo ha fallado. Abre Roadseal para volver a empezar.',
    },
    start_failed: {
      title: 'No se pudo iniciar la grabación',
      body: 'No se pudo abrir la cámara. Cierra otras apps de cámara e inténtalo de nuevo.',
    },
    camera_denied: {
      title: 'No se pudo iniciar la grabación',
      body: 'Permite que Roadseal use la cámara en los ajustes del teléfono.',
    },
  },
};
