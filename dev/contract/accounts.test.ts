import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  backUpSegments,
  createEmail,
  createSegments,
  createUser,
  getRefusal,
  PASSWORD,
} from './contractFixtures';
import { CONTRACT_TARGETS, QUOTA_BYTES } from './contractTargets';

describe.each(CONTRACT_TARGETS)('accounts on $name', ({ startTarget }) => {
  let target;
  let api;
  beforeAll(async () => {
    target = await startTarget();
    api = target.api;
  });
  afterAll(() => target?.stop());

  it('signs in with the email in another case and with spaces', async () => {
    const { email, user } = await createUser(api);

    const session = await api.signIn({ email: ` ${email.toUpperCase()} `, password: PASSWORD });

    expect(session.user).toEqual(user);
  });

  it('refuses a second account for an email', async () => {
    const { email } = await createUser(api);

    expect(await getRefusal(api.signUp({ email, password: PASSWORD, locale: 'en' }))).toBe(
      '409 email_already_registered',
    );
  });

  it('names a malformed email', async () => {
    const attempt = api.signUp({ email: 'driver', password: PASSWORD, locale: 'en' });

    await expect(attempt).rejects.toMatchObject({ code: 'invalid_email' });
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const { email } = await createUser(api);

    expect(await getRefusal(api.signIn({ email, password: 'wrong' }))).toBe(
      '401 invalid_credentials',
    );
    expect(await getRefusal(api.signIn({ email: createEmail(), password: PASSWORD }))).toBe(
      '401 invalid_credentials',
    );
  });

  it('refuses a token after sign-out', async () => {
    const { session } = await createUser(api);

    await session.signOut();

    expect(await getRefusal(session.getAccount())).toBe('401 unauthorized');
  });

  it('stores the locale', async () => {
    const { session, user } = await createUser(api);

    await session.updateAccount({ locale: 'ko' });

    expect(await session.getAccount()).toEqual({
      ...user,
      locale: 'ko',
      storageUsedBytes: 0,
      quotaBytes: QUOTA_BYTES,
    });
  });

  it('finds the same Google account at each sign-in', async () => {
    const request = { idToken: await target.getGoogleIdToken(createEmail()), locale: 'en' };

    const first = await api.signInWithGoogle(request);

    expect((await api.signInWithGoogle(request)).user).toEqual({
      ...first.user,
      provider: 'google',
    });
  });

  it('does not merge a Google account into a password account', async () => {
    const idToken = await target.getGoogleIdToken((await createUser(api)).email);

    expect(await getRefusal(api.signInWithGoogle({ idToken, locale: 'en' }))).toBe(
      '409 email_already_registered',
    );
  });

  it('refuses a malformed ID token', async () => {
    expect(await getRefusal(api.signInWithGoogle({ idToken: 'x', locale: 'en' }))).toBe(
      '401 invalid_credentials',
    );
  });

  it('accepts a reset request for an unknown email', async () => {
    await expect(api.requestPasswordReset({ email: createEmail() })).resolves.toBeUndefined();
  });

  describe('after a password reset', () => {
    async function resetPassword() {
      const account = await createUser(api);
      const { email } = account;
      await api.requestPasswordReset({ email });
      const confirmation = {
        email,
        code: await target.readResetCode(email),
        password: 'new-password',
      };
      await api.confirmPasswordReset(confirmation);
      return { ...account, confirmation };
    }

    it('accepts the new password', async () => {
      const { email, user } = await resetPassword();

      expect((await api.signIn({ email, password: 'new-password' })).user).toEqual(user);
    });

    it('refuses the earlier sessions', async () => {
      const { session } = await resetPassword();

      expect(await getRefusal(session.getAccount())).toBe('401 unauthorized');
    });

    it('refuses the used code', async () => {
      const { confirmation } = await resetPassword();

      expect(await getRefusal(api.confirmPasswordReset(confirmation))).toBe(
        '400 invalid_reset_code',
      );
    });
  });

  it('keeps the session when account deletion gets a wrong password', async () => {
    const { session, user } = await createUser(api);

    expect(await getRefusal(session.deleteAccount({ password: 'wrong' }))).toBe(
      '401 invalid_credentials',
    );
    expect((await session.getAccount()).id).toBe(user.id);
  });

  it('refuses the credentials of a deleted account', async () => {
    const { email, session } = await createUser(api);
    await backUpSegments(session, await createSegments(1));

    await session.deleteAccount({ password: PASSWORD });

    expect(await getRefusal(api.signIn({ email, password: PASSWORD }))).toBe(
      '401 invalid_credentials',
    );
  });

  it('deletes a Google account with an ID token', async () => {
    const idToken = await target.getGoogleIdToken(createEmail());
    const session = api.withToken((await api.signInWithGoogle({ idToken, locale: 'en' })).token);

    await session.deleteAccount({ idToken });

    expect(await getRefusal(session.getAccount())).toBe('401 unauthorized');
  });

  it('lists announcements newest first, in the locale or else in English', async () => {
    const { session } = await createUser(api);
    await target.publishAnnouncement({ en: { title: 'First', body: '1' } });
    await target.publishAnnouncement({
      en: { title: 'Second', body: '2' },
      es: { title: 'Segundo', body: '2' },
    });

    const announcements = await session.listAnnouncements('es');

    expect(announcements.map(({ title }) => title)).toEqual(['Segundo', 'First']);
  });
});
