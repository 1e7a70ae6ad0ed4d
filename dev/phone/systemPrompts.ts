import type {
  GoogleSignIn,
  PermissionGateway,
  PermissionName,
  PermissionStatus,
  ShareSheet,
} from '../../src/services/platform';
import { fetchGoogleIdToken } from '../runner/googleIdToken';
import { createPermissions } from './controls';
import type { Hardware } from './hardware';
import { showSystemDialog } from './status';

const PERMISSION_REQUESTS: Record<PermissionName, string> = {
  camera: 'take pictures and record video',
  microphone: 'record audio',
  location: 'access this device’s location',
  backgroundLocation: 'access this device’s location all the time',
  notifications: 'send you notifications',
};

export function createPermissionGateway({ controls, status }: Hardware): PermissionGateway {
  const getStatus = (name: PermissionName) => controls.getState().permissions[name];
  return {
    getStatus: async (name) => getStatus(name),

    async requestPermission(name) {
      const previous = getStatus(name);
      if (previous === 'granted' || previous === 'blocked') return previous;
      const { button } = await showSystemDialog(status, {
        title: `Allow Roadseal to ${PERMISSION_REQUESTS[name]}?`,
        buttons: ['Allow', 'Don’t allow'],
      });
      // Like Android, stop asking after the second refusal.
      const refusal = previous === 'denied' ? 'blocked' : 'denied';
      const result: PermissionStatus = button === 'Allow' ? 'granted' : refusal;
      controls.update({ permissions: { ...controls.getState().permissions, [name]: result } });
      return result;
    },

    async openSystemSettings() {
      status.update({ appState: 'background' });
      const { button } = await showSystemDialog(status, {
        title: 'System settings',
        body: 'Permissions for Roadseal',
        buttons: ['Allow all', 'Back'],
      });
      if (button === 'Allow all') controls.update({ permissions: createPermissions('granted') });
      status.update({ appState: 'foreground' });
    },
  };
}

/** A shared file becomes a browser download. Shared text is shown with a Copy button. */
export function createShareSheet({ files, status }: Hardware): ShareSheet {
  return {
    async shareFile(path, mimeType) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([files.readBlob(path)], { type: mimeType }));
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
      URL.revokeObjectURL(link.href);
    },

    async shareText(text) {
      const dialog = { title: 'Share', body: text, buttons: ['Copy', 'Done'] };
      const { button } = await showSystemDialog(status, dialog);
      if (button === 'Copy') await navigator.clipboard.writeText(text);
    },
  };
}

export function createGoogleSignIn({ status }: Hardware, issuerUrl: string): GoogleSignIn {
  return {
    async requestIdToken() {
      const { button, inputValue } = await showSystemDialog(status, {
        title: 'Choose an account',
        body: 'A local OpenID issuer stands in for Google and accepts any address.',
        input: { label: 'Google account', initialValue: 'google.driver@example.com' },
        buttons: ['Continue', 'Cancel'],
      });
      return button === 'Continue' ? fetchGoogleIdToken(issuerUrl, inputValue) : null;
    },
  };
}
