import { z } from 'zod';

/** The message of every issue that the form schemas report. Screens translate it. */
export type FieldErrorCode =
  | 'email_required'
  | 'email_invalid'
  | 'password_required'
  | 'password_too_short'
  | 'password_too_long'
  | 'code_invalid';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

const report = (code: FieldErrorCode) => ({ error: code, abort: true });

// The server counts code points, while `length` counts UTF-16 units.
const countCharacters = (text: string) => [...text].length;

// NFKC turns the full-width characters of a Japanese or Korean keyboard into ASCII.
const email = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .min(1, report('email_required'))
  .max(254, report('email_invalid'))
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, report('email_invalid'));

const password = z
  .string()
  .min(1, report('password_required'))
  .refine((text) => countCharacters(text) <= MAX_PASSWORD_LENGTH, report('password_too_long'));

const newPassword = password.refine(
  (text) => countCharacters(text) >= MIN_PASSWORD_LENGTH,
  report('password_too_short'),
);

const code = z
  .string()
  .normalize('NFKC')
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^\d{8}$/, report('code_invalid'));

export const signInSchema = z.object({ email, password });
export const signUpSchema = z.object({ email, password: newPassword });
export const resetRequestSchema = z.object({ email });
export const resetCodeSchema = z.object({ code, password: newPassword });

export type SignInInput = z.infer<typeof signInSchema>;
export type SignUpInput = z.infer<typeof signUpSchema>;
export type ResetRequestInput = z.infer<typeof resetRequestSchema>;
export type ResetCodeInput = z.infer<typeof resetCodeSchema>;
