import type { Translation } from '../../types';
import type { common as source } from '../en/common';

export const common: Translation<typeof source> = {
  appName: 'Roadseal',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  continue: 'Continuar',
  dismiss: 'Descartar',
  done: 'Listo',
  loading: 'Cargando',
  retry: 'Reintentar',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  language: 'Idioma',
  clipCount_one: '{{count}} clip',
  clipCount_other: '{{count}} clips',
};
