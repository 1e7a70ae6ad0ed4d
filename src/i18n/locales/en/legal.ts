export const legal = {
  privacy: {
    title: 'Privacy',
    summary:
      'Roadseal keeps your footage so that you can prove what happened. It has no advertising and no analytics, and your data is not sold.',
    sections: {
      phone: {
        title: 'What your phone records',
        body: 'While you record: video, your position and speed once a second, and impacts. Audio is recorded only if you turn it on. When you aren’t recording, the Record screen shows your speed and GPS status but saves neither.',
      },
      server: {
        title: 'What the server stores',
        body: 'Your email, your language, and a hash of your password or your Google account’s identifier. For each clip, its seal, which holds times and fingerprints but no location, and its backup: the video, route and impacts. Network addresses are used to limit sign-in attempts and can appear in the server’s logs.',
      },
      access: {
        title: 'Who can see your footage',
        body: 'You, and anyone who has a link or a file that you shared. A link works until it expires or you revoke it; a downloaded file can’t be taken back. Backups are encrypted in transit but not end to end, so whoever operates the server can access them.',
      },
      others: {
        title: 'Other companies',
        body: 'If you choose Google sign-in, Google learns that you use Roadseal. When Playback shows a street map, Mapbox supplies it and learns which area you view. Password reset codes pass through an email provider.',
      },
      deletion: {
        title: 'Deleting your data',
        body: 'Deleting a clip removes its video and route from your phone and, if you choose, from your backup. Its seal stays, so that your other clips can still be verified. Deleting your account removes everything from the server and this phone. Roadseal takes no payments and keeps no payment records.',
      },
    },
  },
  terms: {
    title: 'Terms',
    summary: 'These terms apply when you use the Roadseal app and its backup service.',
    sections: {
      safety: {
        title: 'Drive safely',
        body: 'Mount your phone where it doesn’t block your view, and start recording before you set off. Don’t handle it while driving. Roadseal doesn’t call emergency services.',
      },
      law: {
        title: 'Record lawfully',
        body: 'Rules on dashcams, audio recording and sharing footage of other people differ from place to place. You are responsible for following those that apply to you.',
      },
      ownership: {
        title: 'Your footage is yours',
        body: 'You keep all rights to your recordings. You allow the server to store them and to show them through the links you create, and nothing more. Keep your password and your links private.',
      },
      proof: {
        title: 'What a seal proves',
        body: 'A confirmed seal shows that a clip, its time and its route haven’t changed since the server received that seal. It doesn’t show who was at fault or that the phone’s camera and GPS were truthful, and no insurer or court is obliged to accept it.',
      },
      limits: {
        title: 'Limits of the service',
        body: 'Heat, a flat battery, full storage or the phone’s system can stop a recording, and not every impact is detected. The loop removes old unprotected clips, and backup needs a connection and free backup space. Roadseal is provided as is, as far as the law allows, so export footage that matters.',
      },
      ending: {
        title: 'Ending your use',
        body: 'You can delete your account and all its recordings in Settings at any time.',
      },
    },
  },
};
