export const page = {
  none: 'None',
  header: {
    pageTitle: 'Roadseal: check dashcam footage',
    reportTitle: 'Footage verification report',
    privacy: 'Checked in this browser. Nothing is uploaded.',
    language: 'Language',
    toggleTheme: 'Switch between light and dark',
  },
  start: {
    headline: 'Has this footage been changed?',
    headlineAccent: 'Find out in seconds.',
    lead: 'Check clips from the Roadseal dashcam. You need no app and no account.',
    dropTitle: 'Drop the ZIP that the driver sent',
    dropHint: 'Or its folder, or manifest.json together with the videos.',
    choose: 'Choose files',
    checks: {
      files: {
        title: 'Every byte',
        body: 'Each video and its GPS track are compared with the seal made while driving.',
      },
      chain: {
        title: 'The order',
        body: 'Clips are chained, so one that was removed, added or moved shows.',
      },
      receipts: {
        title: 'The time',
        body: 'The server signed each seal on arrival, which shows since when it has existed.',
      },
    },
    limits:
      'Roadseal footage is tamper-evident. The check shows changes made after sealing; it cannot show that the scene or the GPS was genuine.',
  },
  progress: {
    title: 'Checking the footage',
    body: 'Each clip is being compared with its seal.',
    opening: 'Opening…',
    count: 'Clips checked: {{completed}} of {{total}}',
    cancel: 'Cancel',
  },
  unreadable: {
    title: 'Could not be read',
    note: 'Nothing was checked, so this says nothing about the footage itself.',
    causes: {
      invalid_json:
        'The manifest is cut off or damaged. Ask the driver for the ZIP again, or a link.',
      invalid_field:
        'A field of the manifest is absent or has the wrong form. Ask the driver for the ZIP again, or a link.',
      unsupported_format: 'The manifest has a format or version that this page does not know.',
      no_segments: 'The manifest lists no clips. Ask the driver to export again.',
      multiple_trips: 'The manifest mixes several trips. Ask the driver for one export per trip.',
      too_many_segments: 'The manifest lists more than 5,000 clips. Ask for a shorter range.',
      manifest_too_large: 'The manifest is larger than 64 MiB. Ask for a shorter range.',
      video_too_large: 'A video is larger than 256 MiB, which no Roadseal clip is.',
      too_many_files: 'There are more than 20,000 files. Choose only the export.',
      manifest_not_found:
        'There is no manifest.json, and a video cannot be checked without it. Choose one whole ZIP, or the manifest together with the videos.',
      multiple_manifests: 'These files hold several exports. Check one at a time.',
      invalid_archive: 'The ZIP is incomplete or damaged. Download it again, or ask for a link.',
      archive_too_large: 'The ZIP expands to far more data than an export does.',
      unreadable_file: 'A file could not be opened. If the ZIP has a password, extract it first.',
      invalid_keys: 'The server’s keys could not be read. Try again later.',
    },
  },
  access: {
    share_not_found: {
      title: 'This link does not exist',
      body: 'Check that you copied the whole address, or ask the driver for a new link.',
    },
    share_revoked: {
      title: 'This link was revoked',
      body: 'The driver has stopped sharing this footage. Ask for a new link. A ZIP that you already have can still be checked.',
    },
    share_expired: {
      title: 'This link has expired',
      body: 'Ask the driver for a new link. A ZIP that you already have can still be checked.',
    },
    server_unavailable: {
      title: 'The footage could not be downloaded',
      body: 'The server did not answer. Check your connection and try again.',
    },
    insecure_context: {
      title: 'This page needs a secure connection',
      body: 'Your browser checks files only on an address that starts with https://.',
    },
  },
};
