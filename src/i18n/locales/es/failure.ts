import type { Translation } from '../../types';
import type { failure as source } from '../en/failure';

export const failure: Translation<typeof source> = {
  notFoundTitle: 'Página no encontrada',
  notFoundMessage: 'Este enlace no lleva a ninguna parte de Roadseal.',
  errorTitle: 'Algo ha salido mal',
  errorMessage: 'No se pudo mostrar esta pantalla. Tus clips no se han visto afectados.',
  goHome: 'Volver a Roadseal',
  stillRecording: 'Sigue grabando',
  startupTitle: 'Roadseal no pudo iniciarse',
  startupMessage:
    'Comprueba que el teléfono tenga espacio libre, cierra Roadseal y vuelve a abrirlo. No lo desinstales: se borrarían los clips sin copia de seguridad.',
};
