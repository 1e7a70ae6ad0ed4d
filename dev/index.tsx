import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { PreviewPage } from './panel/PreviewPage';
import { startApp } from './startApp';

// `/preview` shows the app's own page in an iframe, which gives the app a phone-sized window.
if (location.pathname === '/preview') registerRootComponent(PreviewPage);
else startApp();
