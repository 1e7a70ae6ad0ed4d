import type { Translation } from '../../types';
import type { errors as source } from '../en/errors';

export const errors: Translation<typeof source> = {
  network_unavailable: 'Red no disponible. Comprueba tu conexión y vuelve a intentarlo.',
  server_unavailable: 'No se puede conectar con Roadseal. Inténtalo de nuevo en un momento.',
  session_expired: 'Tu sesión ha caducado. Vuelve a iniciarla desde Ajustes.',
  rate_limited: 'Demasiados intentos. Espera unos minutos y vuelve a intentarlo.',
  invalid_credentials: 'Correo o contraseña incorrectos.',
  invalid_email: 'Escribe un correo como nombre@example.com.',
  invalid_reset_code: 'El código es incorrecto o ha caducado.',
  email_already_registered: 'Este correo ya tiene una cuenta. Inicia sesión como la primera vez.',
  google_cancelled: 'Se canceló el inicio de sesión con Google.',
  google_sign_in_unavailable: 'Ahora no se puede iniciar sesión con Google.',
  quota_exceeded: 'Tu copia de seguridad está llena. Libera espacio en Ajustes.',
  not_in_backup: 'Este clip no está en tu copia de seguridad.',
  removed_from_backup: 'Este clip se quitó de tu copia de seguridad y no se puede volver a subir.',
  backup_damaged: 'La copia no coincide con su sello, así que no se ha usado.',
  storage_full: 'No hay espacio suficiente en el teléfono. Libera espacio y vuelve a intentarlo.',
  not_backed_up: 'Algunos de estos clips aún no tienen copia de seguridad.',
  no_video: 'Ninguno de estos clips conserva su vídeo.',
  range_too_long: 'Son demasiados clips a la vez. Elige un tramo más corto.',
  chain_fork: 'El servidor guarda otros sellos para estos clips y no puede compartirlos.',
  invalid_value: 'Ese valor está fuera del rango permitido.',
  locked_while_recording: 'Detén la grabación para cambiarlo.',
  save_failed: 'No se pudo guardar el ajuste. Libera espacio y vuelve a intentarlo.',
  unexpected: 'Algo ha salido mal. Vuelve a intentarlo.',
};
