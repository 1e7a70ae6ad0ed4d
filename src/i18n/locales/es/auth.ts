import type { Translation } from '../../types';
import type { auth as source } from '../en/auth';

export const auth: Translation<typeof source> = {
  headline: 'Vídeos que',
  headlineAccent: 'sirven de prueba.',
  tagline: 'Tu trayecto se sella cada 30 segundos, así que cualquier edición se nota.',
  continueWithGoogle: 'Continuar con Google',
  or: 'o',
  email: 'Correo electrónico',
  password: 'Contraseña',
  newPassword: 'Nueva contraseña',
  passwordHint: 'Al menos 8 caracteres',
  forgotPassword: '¿Olvidaste la contraseña?',
  signIn: 'Iniciar sesión',
  newHere: '¿Primera vez?',
  createAnAccount: 'Crea una cuenta',
  chooseLanguage: 'Idioma: {{language}}',
  accountDeleted: 'Se han eliminado tu cuenta y todas sus grabaciones.',
  expired: {
    title: 'Vuelve a iniciar sesión',
    message:
      'Tu sesión ha caducado. Puedes seguir grabando, pero la copia de seguridad espera a que inicies sesión.',
  },
  signUp: {
    title: 'Crea tu cuenta',
    message: 'Tu cuenta guarda una copia de tus clips y confirma cuándo se selló cada uno.',
    submit: 'Crear cuenta',
    consent: 'Al continuar, aceptas los Términos y la Política de privacidad.',
  },
  resetRequest: {
    title: 'Restablece tu contraseña',
    message: 'Escribe el correo de tu cuenta y te enviaremos un código.',
    submit: 'Enviar código',
  },
  resetCode: {
    title: 'Revisa tu correo',
    message: 'Si {{email}} tiene una cuenta, recibirá un código válido durante 15 minutos.',
    code: 'Código de 8 dígitos',
    submit: 'Guardar e iniciar sesión',
    resend: 'Enviar otro código',
    resent: 'Te hemos enviado otro código. Usa el más reciente.',
  },
  fieldErrors: {
    email_required: 'Escribe tu correo.',
    email_invalid: 'Escribe un correo como nombre@example.com.',
    password_required: 'Escribe una contraseña.',
    password_too_short: 'Usa al menos 8 caracteres.',
    password_too_long: 'Usa como máximo 256 caracteres.',
    code_invalid: 'Escribe los 8 dígitos del correo.',
  },
};
