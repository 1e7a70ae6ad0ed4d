import { describe, expect, it } from 'vitest';

import { resetCodeSchema, signInSchema, signUpSchema } from './schemas';

const listMessages = (schema, input) =>
  schema.safeParse(input).error.issues.map(({ message }) => message);

describe('the account form schemas', () => {
  it.each([' Driver@Example.com ', 'ｄｒｉｖｅｒ＠example．com'])(
    'normalizes the email %j',
    (email) => {
      expect(signInSchema.parse({ email, password: 'x' }).email).toBe('driver@example.com');
    },
  );

  it('keeps the spaces around a password', () => {
    expect(signInSchema.parse({ email: 'a@example.com', password: ' x ' }).password).toBe(' x ');
  });

  it.each([
    [{ email: '', password: '' }, ['email_required', 'password_required']],
    [{ email: 'driver@example', password: 'long-enough' }, ['email_invalid']],
    [{ email: 'a@example.com', password: '1234567' }, ['password_too_short']],
    [{ email: 'a@example.com', password: '🚗🚗🚗🚗' }, ['password_too_short']],
    [{ email: 'a@example.com', password: 'x'.repeat(257) }, ['password_too_long']],
  ])('reports one error for each bad field of sign-up %#', (input, expectedMessages) => {
    expect(listMessages(signUpSchema, input)).toEqual(expectedMessages);
  });

  it.each(['1234 5678', '1234-5678\n', '１２３４５６７８'])('accepts the reset code %j', (code) => {
    expect(resetCodeSchema.parse({ code, password: 'long-enough' }).code).toBe('12345678');
  });
});
