import type { Translation } from '../../types';
import type { playback as source } from '../en/playback';

export const playback: Translation<typeof source> = {
  subtitle: 'Clip {{number}} de {{total}} · {{camera}}',
  camera: {
    rear: 'Cámara trasera',
    front: 'Cámara frontal',
  },
  noGps: 'sin GPS',
  play: 'Reproducir',
  pause: 'Pausar',
  previous: 'Clip anterior',
  next: 'Clip siguiente',
  position: 'Posición en el clip',
  rate: 'Velocidad de reproducción',
  enterFullScreen: 'Pantalla completa',
  exitFullScreen: 'Salir de pantalla completa',
  route: {
    label: 'Ruta del trayecto',
    hint: 'Toca la ruta para ir allí',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    emptyTitle: 'Este trayecto no tiene ruta',
    emptyBody: 'Estos clips no tienen posiciones GPS.',
  },
  unavailable: {
    backupOnly: 'Este clip solo está en tu copia.',
    pruned: 'El bucle borró este clip para liberar espacio. Su sello se conserva.',
    deleted: 'Eliminaste este clip. Su sello se conserva.',
    missing: 'La grabación se cortó y no se pudo guardar este clip.',
    unplayable: 'No se puede reproducir este archivo. Verifica si fue modificado.',
  },
  modifiedWarning: 'Este clip ya no coincide con su sello.',
  protectTitle: 'Protección',
  protectBody: 'El bucle nunca borra un clip protegido, y se sube antes que los demás.',
  notFound: {
    title: 'Este clip no está en este teléfono',
    body: 'Puede que sea de otra cuenta.',
    action: 'Ir a Clips',
  },
};
