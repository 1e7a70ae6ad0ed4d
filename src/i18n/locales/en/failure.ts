export const failure = {
  notFoundTitle: 'Page not found',
  notFoundMessage: 'This link doesn’t lead anywhere in Roadseal.',
  errorTitle: 'Something went wrong',
  errorMessage: 'This screen couldn’t be shown. Your clips aren’t affected.',
  goHome: 'Back to Roadseal',
  stillRecording: 'Still recording',
  startupTitle: 'Roadseal couldn’t start',
  startupMessage:
    'Check that your phone has free space, then close Roadseal and open it again. Don’t uninstall it: that erases clips that aren’t backed up.',
};
