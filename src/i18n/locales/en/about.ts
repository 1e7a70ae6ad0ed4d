export const about = {
  title: 'About Roadseal',
  version: 'Version {{version}}',
  howItWorks: 'How it works',
  steps: {
    seal: {
      title: 'Sealed every 30 seconds',
      description:
        'Each clip gets a digital fingerprint that is chained to the one before, so an edit or a removal shows.',
    },
    confirm: {
      title: 'Confirmed by the server',
      description: 'The server signs the time at which each seal reached it.',
    },
    protect: {
      title: 'Protected on impact',
      description:
        'The loop never removes the clips around an impact, and they’re backed up first.',
    },
    share: {
      title: 'Checked by anyone',
      description:
        'An insurer or the police can check your footage in a browser, with no app or account.',
    },
  },
  licences: 'Third-party licences',
  licencesIntro: 'Roadseal is built with this software. Tap a name to read its licence.',
};
