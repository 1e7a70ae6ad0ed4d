export const tabs = {
  record: 'Record',
  clips: 'Clips',
  uploads: 'Uploads',
  settings: 'Settings',
  recordingLabel: 'Record, recording now',
  recording: 'Recording',
};
