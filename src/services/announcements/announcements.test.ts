import { describe, expect, it } from 'vitest';

import { relaunchApp, settleWork, switchNetwork } from '../../../dev/fakes/backupFixtures';
import { createTestServices } from '../../../dev/fakes/createTestServices';

async function launchWithAnnouncement() {
  const app = await createTestServices();
  app.api.publishAnnouncement({
    en: { title: 'Welcome', body: 'Drive safely.' },
    ja: { title: 'ようこそ', body: '安全運転を。' },
  });
  await app.announcements.refreshAnnouncements();
  return app;
}

const listTitles = (app) => app.announcements.state$.peek().announcements.map(({ title }) => title);

describe('announcements', () => {
  it('counts only those published since the last reading as unread', async () => {
    const app = await launchWithAnnouncement();
    await app.announcements.markAllRead();

    app.api.publishAnnouncement({ en: { title: 'Update', body: 'New version.' } });
    await app.announcements.refreshAnnouncements();

    expect(listTitles(app)).toEqual(['Update', 'Welcome']);
    expect(app.announcements.unreadCount$.get()).toBe(1);
  });

  it('keeps read flags across a relaunch', async () => {
    const app = await launchWithAnnouncement();
    await app.announcements.markAllRead();

    expect((await relaunchApp(app)).announcements.unreadCount$.get()).toBe(0);
  });

  it('shows the cached list offline', async () => {
    const app = await launchWithAnnouncement();
    await switchNetwork(app, 'none');
    const relaunched = await relaunchApp(app);

    await relaunched.announcements.refreshAnnouncements();

    expect(relaunched.announcements.state$.peek()).toMatchObject({
      announcements: [{ title: 'Welcome' }],
      errorCode: 'network_unavailable',
    });
  });

  it('follows the language', async () => {
    const app = await launchWithAnnouncement();

    await app.settings.updateSettings({ locale: 'ja' });
    await settleWork(app);

    expect(listTitles(app)).toEqual(['ようこそ']);
  });

  it('refreshes on return to the foreground', async () => {
    const app = await createTestServices();
    app.platform.appState.setValue('background');
    app.api.publishAnnouncement({ en: { title: 'Update', body: 'New version.' } });

    app.platform.appState.setValue('foreground');
    await settleWork(app);

    expect(app.announcements.unreadCount$.get()).toBe(1);
  });
});
