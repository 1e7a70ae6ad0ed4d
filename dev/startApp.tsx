import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { VideoPlayer } from '../src/device/VideoPlayer';
import { createHttpApi } from '../src/services/api/createHttpApi';
import { createServices } from '../src/services/createServices';
import type { DeviceViews } from '../src/types/deviceViews';
import { CameraPreview } from './camera/CameraPreview';
import { getPreviewConfig } from './config';
import { createBrowserPlatform } from './phone/createBrowserPlatform';
import { startHardware } from './phone/hardware';
import { simulateNetwork } from './phone/simulateNetwork';
import { createStatusStore, type StatusStore } from './phone/status';
import { SystemOverlay } from './phone/SystemOverlay';
import { seedTestLogin } from './seed/seedTestLogin';
import { Simulator } from './Simulator';

/** Runs the app on the simulated phone, filling the page. */
export function startApp(): void {
  const status = createStatusStore();
  const overlayElement = document.body.appendChild(document.createElement('div'));
  createRoot(overlayElement).render(<SystemOverlay status={status} />);

  launchApp(status).catch((error: unknown) => {
    status.update({ busyText: `The preview could not start. ${String(error)}` });
    reportError(error);
  });
}

async function launchApp(status: StatusStore): Promise<void> {
  await lockPhone(status);
  const config = getPreviewConfig();
  const hardware = await startHardware(status, config.initialControls);
  simulateNetwork(hardware, config.serverUrl);
  const platform = await createBrowserPlatform(hardware, config.issuerUrl);
  const api = createHttpApi(config.serverUrl);
  const services = createServices({ platform, api });
  const simulator = new Simulator(hardware, platform, services);

  await services.ready;
  // The browser chooses its line-breaking rules by the page's language.
  services.settings.settings$.locale.onChange(
    ({ value }) => (document.documentElement.lang = value),
    { initial: true },
  );
  if (config.hasTestLogin && platform.network.getValue() !== 'none') {
    await seedTestLogin(simulator, api);
  }
  status.update({ busyText: null });

  const views: DeviceViews = {
    CameraPreview: (props) => <CameraPreview {...props} hardware={hardware} />,
    VideoPlayer,
    RouteMap: null,
  };
  registerRootComponent(() => <App services={services} views={views} />);
  window.simulator = simulator;
}

/** Two pages writing to the one storage would corrupt it, so a second page waits for the first. */
function lockPhone(status: StatusStore): Promise<void> {
  const noticeTimer = setTimeout(
    () => status.update({ busyText: 'The phone is open in another tab. Close it to continue.' }),
    1000,
  );
  return new Promise((resolve) => {
    void navigator.locks.request('phone', () => {
      clearTimeout(noticeTimer);
      resolve();
      return new Promise(() => {});
    });
  });
}
