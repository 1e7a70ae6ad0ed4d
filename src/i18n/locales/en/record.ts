export const record = {
  status: {
    idle: 'Ready',
    starting: 'Starting…',
    recording: 'REC {{elapsed}}',
    interrupted: 'Paused',
    stopping: 'Sealing…',
  },
  gps: {
    good: 'GPS ±{{accuracy}}',
    weak: 'Weak GPS',
    searching: 'Finding GPS…',
    none: 'No GPS',
    allow: 'No GPS. Allow location',
  },
  freeStorage: '{{size}} free',
  loopKeeps: 'Loop keeps {{duration}}',
  sealedCount_one: '{{count}} clip sealed',
  sealedCount_other: '{{count}} clips sealed',
  speedUnknown: 'Speed unknown',
  start: 'Start recording',
  stop: 'Stop recording',
  protect: 'Protect',
  protectHint: 'Keeps the clips before, during and after this moment',
  camera: {
    rear: 'Rear',
    front: 'Front',
    rearLabel: 'Rear camera. Switch to the front camera',
    frontLabel: 'Front camera. Switch to the rear camera',
  },
  audio: {
    on: 'Audio on',
    off: 'Audio off',
    onLabel: 'Audio on. Turn audio off',
    offLabel: 'Audio off. Turn audio on',
  },
  announcements: 'Announcements',
  announcementsUnread_one: 'Announcements, {{count}} unread',
  announcementsUnread_other: 'Announcements, {{count}} unread',
  dim: {
    start: 'Dim the screen',
    end: 'Tap to brighten',
    title: 'Dimmed screen',
  },
  cameraDenied: {
    title: 'Camera access is off',
    body: 'Roadseal needs the camera to record your drive. Your saved clips are still here.',
  },
  microphoneDenied: {
    title: 'Microphone access is off',
  },
  stayOnScreen: {
    title: 'Keep Roadseal on screen',
    body: 'iPhone lets apps film only while they are on screen. If you switch apps or lock the phone, Roadseal seals the clip, alerts you and resumes when you return.',
    confirm: 'Got it, start',
  },
  notice: {
    more_one: '{{count}} more notice',
    more_other: '{{count}} more notices',
    impact: {
      title: 'Impact detected · {{force}}',
      body: 'The clips before, during and after are protected.',
    },
    protected: {
      title: 'Protected',
      body: 'The clips before, during and after this moment are kept.',
    },
    microphonePaused: {
      title: 'Microphone paused',
      body: 'A call or another app is using it. Video keeps recording.',
    },
    cameraInterrupted: {
      title: 'Camera interrupted',
      body: 'Your last clip is sealed. Recording resumes as soon as the camera is free.',
    },
    stalled: {
      title: 'No video is being saved',
      body: 'The camera stopped responding. When it is safe, stop and start again.',
    },
    hot: {
      title: 'Phone is too hot',
      body: 'Recording continues at lower quality. Move it out of the sun.',
    },
    storageLow: {
      title: 'Storage is low',
      body: 'The oldest unprotected clips are removed to make room.',
    },
    loopCrowded: {
      title: 'Protected clips are filling the loop',
      body: 'It now keeps only {{duration}} of driving.',
      action: 'Raise to {{size}}',
    },
    clockAhead: {
      title: 'Your phone’s clock is ahead',
      body: 'Set the date and time to automatic, so the times on your clips can be confirmed.',
    },
    storageFull: {
      title: 'Storage full – free space or unprotect clips',
      body: 'Roadseal is not recording. Everything so far is sealed.',
    },
    overheated: {
      title: 'Stopped: the phone is too hot',
      body: 'Everything so far is sealed. Let it cool down, then start again.',
    },
    failed: {
      title: 'Recording stopped unexpectedly',
      body: 'Your earlier clips are sealed. Start again when it is safe.',
    },
    startFailed: {
      title: 'Recording could not start',
      body: 'Close other apps that use the camera, then try again.',
    },
    recovered: {
      title: 'Your last drive was cut short',
      sealed: 'Roadseal was closed while recording. The last clip was recovered and sealed.',
      missing:
        'Roadseal was closed while recording. The last clip could not be read and is marked Missing.',
      closed: 'Roadseal was closed while recording. Every clip before that is sealed.',
    },
    viewClips: 'View clips',
    less: 'Show less',
  },
  summary: {
    explanation: 'Potholes can trigger this too. Clips stay protected unless you release them.',
    keep: 'Keep',
    keepAround: 'Keep two minutes before and after',
    release: 'Release',
    releaseAll: 'Release all',
    share: 'Share evidence',
    decision: 'What to keep',
    kept: 'Kept',
    released: 'Released',
    title_one: '{{count}} impact on this trip',
    title_other: '{{count}} impacts on this trip',
    watch: 'Watch',
    keepAll: 'Keep all',
  },
};
