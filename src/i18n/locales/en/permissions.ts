export const permissions = {
  step: 'Step {{current}} of {{total}}',
  skip: 'Not now',
  openSettings: 'Open settings',
  backupFound: {
    title: 'We found your backup',
    body: 'You can set up recording later.',
    action: 'Go to my clips',
  },
  camera: {
    title: 'Let Roadseal see the road',
    body: 'The camera films your drive in 30-second clips, each sealed so that any edit shows. Nothing is saved until recording starts.',
    note: 'Mount the phone sideways for a wider view.',
    allow: 'Allow camera',
    denied: 'Roadseal can’t record without the camera. Allow it in your phone’s settings.',
  },
  microphone: {
    title: 'Record sound too',
    body: 'A horn, a skid or what was said afterwards can matter as much as the picture.',
    note: 'Tell your passengers. In some places the law requires their consent.',
    allow: 'Allow microphone',
    denied: 'Clips will have no sound until you allow the microphone in your phone’s settings.',
  },
  location: {
    title: 'Show where, and how fast',
    body: 'Your position and speed are sealed with each clip and drawn on a map when you play it.',
    note: 'Choose “Allow while in use” and precise location.',
    allow: 'Allow location',
    denied:
      'You can still record. Clips will show “no GPS” until you allow location in your phone’s settings.',
    deniedOnce:
      'You can still record, without position or speed. To allow it later, tap “No GPS” on Record.',
  },
  backgroundLocation: {
    title: 'Location in the background',
    body: 'Choose “Always” to let Roadseal read your position when it isn’t on screen. It does so only while you record.',
    note: 'This is optional. Recording works without it.',
    allow: 'Allow in the background',
    denied: 'Recording works without it. You can change this in your phone’s settings.',
  },
  notifications: {
    title: 'Know if recording stops',
    body: 'Roadseal sounds an alert if recording ever stops without you asking, and tells you why.',
    note: 'Alerts are only about your recordings.',
    backgroundNote: 'The notification also has Stop and Protect buttons while you use other apps.',
    allow: 'Allow notifications',
    denied:
      'You won’t hear it if recording stops. You can allow notifications in your phone’s settings.',
  },
  battery: {
    title: 'Keep recording behind other apps',
    body: 'Some phones close apps to save battery, even in the middle of a drive. Exempt Roadseal from battery optimisation.',
    note: 'In settings, open Battery and choose Unrestricted.',
  },
  dailyDriving: {
    title: 'How long do you drive a day?',
    body: 'Roadseal records in a loop: when its space is full, new clips replace the oldest. Clips of an impact stay.',
    option: 'Up to {{duration}}',
    size: 'Uses up to {{size}}',
    exceedsFreeSpace: 'Needs {{size}}; this phone has {{free}} free',
  },
  mobileData: {
    title: 'Back up protected clips on mobile data?',
    body: 'An impact, or a tap on Protect, protects the clips around it so that the loop keeps them. Other clips always wait for Wi-Fi.',
    allow: 'Yes, right away',
    allowDetail: 'About 70 MB for each impact',
    wait: 'No, wait for Wi-Fi',
    waitDetail: 'If a crash destroys the phone, they are lost',
  },
  changeLater: 'You can change this in Settings.',
  finish: 'Finish',
};
