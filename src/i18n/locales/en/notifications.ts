export const notifications = {
  recording: {
    channelName: 'Recording',
    title: 'Roadseal is recording',
    body: 'Your drive is sealed every 30 seconds.',
    stopLabel: 'Stop',
    protectLabel: 'Protect',
  },
  impact: {
    title_one: 'Impact detected · still recording',
    title_other: '{{count}} impacts detected · still recording',
    body_one: '{{force}} at {{time}}. Its clips are protected.',
    body_other: 'Strongest: {{force}} at {{time}}. Their clips are protected.',
  },
  alertChannelName: 'Recording alerts',
  alerts: {
    watchdog: {
      title: 'Recording may have stopped',
      body: 'Roadseal has not sealed a clip for over a minute. Open it when it is safe to.',
    },
    stalled: {
      title: 'Not recording',
      body: 'The camera has stopped sending video. When it is safe, stop and start again.',
    },
    camera_unavailable: {
      title: 'Recording paused',
      body: 'The camera is unavailable. Recording continues as soon as it is free.',
    },
    app_in_background: {
      title: 'Recording paused',
      body: 'This phone records only while Roadseal is on screen. Go back to continue.',
    },
    storage_full: {
      title: 'Recording stopped',
      body: 'Storage full – free space or unprotect clips',
    },
    overheated: {
      title: 'Recording stopped',
      body: 'The phone is too hot. Move it out of the sun and let it cool.',
    },
    error: {
      title: 'Recording stopped',
      body: 'Something went wrong. Open Roadseal to start again.',
    },
    start_failed: {
      title: 'Recording did not start',
      body: 'The camera could not be opened. Close other camera apps and try again.',
    },
    camera_denied: {
      title: 'Recording did not start',
      body: 'Allow Roadseal to use the camera in your phone’s settings.',
    },
  },
};
