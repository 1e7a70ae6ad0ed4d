import { registerRootComponent } from 'expo';
import { AppRegistry } from 'react-native';

import { RECORDING_TASK_NAME } from './modules/segment-recorder';
import { App } from './src/App';
import { parseBuildSettings } from './src/device/buildSettings';
import { createDevice } from './src/device/createDevice';
import { createHttpApi } from './src/services/api/createHttpApi';
import { createServices } from './src/services/createServices';

// The bundler inlines only variables that are spelled out in full.
const settings = parseBuildSettings(
  {
    serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  },
  __DEV__,
);

// Services live outside React, because recording and uploads outlast the screens.
const { platform, views, CameraHost, runRecordingTask } = createDevice(settings);
const services = createServices({ platform, api: createHttpApi(settings.serverUrl) });

if (runRecordingTask) AppRegistry.registerHeadlessTask(RECORDING_TASK_NAME, () => runRecordingTask);

function Root() {
  return (
    <>
      {CameraHost && <CameraHost />}
      <App services={services} views={views} />
    </>
  );
}

registerRootComponent(Root);
