import type { Translation } from '../../types';
import type { playback as source } from '../en/playback';

export const playback: Translation<typeof source> = {
  subtitle: 'Clip {{number}} de {{total}} · {{camera}}',
  subtitleWithoutCamera: 'Clip {{number}} de {{total}}',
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
    notBackedUpTitle: 'La ruta no está en tu copia',
    notBackedUpBody: 'Las posiciones GPS se suben junto con su vídeo.',
  },
  unavailable: {
    inBackup: 'Este clip está en tu copia.',
    notBackedUp:
      'Este clip no tiene copia. Puede que siga en el teléfono que lo grabó: consérvalo y abre Roadseal en él.',
    pruned: 'El bucle borró este clip para liberar espacio. Su sello se conserva.',
    deleted: 'Eliminaste este clip. Su sello se conserva.',
    missing: 'La grabación se cortó y no se pudo guardar este clip.',
    unplayable: 'No se puede reproducir este archivo.\nVerifica si fue modificado.',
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
