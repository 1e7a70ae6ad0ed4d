import { publishSampleAnnouncements } from '../../dev/runner/seedServer';
import { expect, scene } from '../support/scene';
import { holdRequests, refuseRequests } from '../support/serverFaults';

scene('announcements', async ({ phone, page, backend, capture }) => {
  const url = `${backend.url}/announcements`;
  await refuseRequests(page, url, 503, 'service_unavailable');
  await phone.signUp();
  await phone.navigate('/announcements');
  await expect(page.getByText('Couldn’t load announcements')).toBeVisible();
  await capture('announcements-error');

  await page.unroute(url);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('No announcements')).toBeVisible();
  await capture('announcements-empty');

  await publishSampleAnnouncements(backend);
  await page.getByRole('button', { name: 'Back' }).click();
  await phone.navigate('/announcements');
  await expect(page.getByText('New', { exact: true }).first()).toBeVisible();
  await capture('announcements');

  await phone.setControls({ network: 'none' });
  await page.getByRole('button', { name: 'Back' }).click();
  await phone.navigate('/announcements');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await capture('announcements-offline');
});

scene('announcements loading', async ({ phone, page, backend, capture }) => {
  await holdRequests(page, `${backend.url}/announcements`);
  await phone.signUp();
  await phone.navigate('/announcements');
  await capture('announcements-loading');
});

scene('information', async ({ phone, page, capture }) => {
  for (const name of ['about', 'privacy', 'terms', 'licences']) {
    await phone.navigate(`/${name}`);
    await capture(name);
  }
  await page.getByRole('button', { name: '@expo-google-fonts/noto-sans-jp' }).click();
  await capture('licence-text');
});

scene('failures', async ({ phone, page, capture }) => {
  await phone.signUp();
  await page.evaluate(() => window.simulator.services.recording.startRecording());
  await phone.navigate('/no-such-page');
  await capture('not-found');
  await page.getByRole('button', { name: 'Back to Roadseal' }).click();

  await page.evaluate(() => {
    window.simulator.services.uploads.listQueuedItems = () => {
      throw new Error('listQueuedItems failed for the screenshot');
    };
  });
  await phone.openTab('Uploads');
  await expect(page.getByText('This screen couldn’t be shown')).toBeVisible();
  await capture('unexpected-error');

  await page.evaluate(() =>
    window.simulator.services.startup$.set({
      status: 'failed',
      message: 'database or disk is full',
    }),
  );
  await capture('startup-failure');
});
