import type { Translation } from '../../types';
import type { deleteAccount as source } from '../en/deleteAccount';

export const deleteAccount: Translation<typeof source> = {
  title: 'Eliminar cuenta',
  heading: 'No se puede deshacer',
  message: 'Al eliminar {{email}} se borra para siempre:',
  phoneTitle: 'Todos los clips de este teléfono',
  phoneDescription: 'También los protegidos',
  backupTitle: 'Toda tu copia de seguridad',
  backupDescription: 'Vídeos, rutas y sellos',
  sharesTitle: 'Los enlaces que has compartido',
  sharesDescription: 'Dejan de funcionar al instante',
  exportFirst: 'Si puedes necesitar algún vídeo para una reclamación, expórtalo antes como ZIP.',
  stopsRecording: 'También se detendrá la grabación en curso.',
  confirmationWord: 'ELIMINAR',
  confirmationLabel: 'Escribe {{word}} para confirmar',
  googleNote: 'Google te pedirá que confirmes tu identidad.',
  wrongPassword: 'Contraseña incorrecta.',
  wrongGoogleAccount: 'Elige la cuenta de Google con la que iniciaste sesión.',
  offline: 'Sin conexión. Conéctate a internet para eliminar tu cuenta.',
  submit: 'Eliminarlo todo',
  deleting: 'Eliminando…',
};
