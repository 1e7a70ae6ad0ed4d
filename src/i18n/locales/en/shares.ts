export const shares = {
  title: 'Shared links',
  message:
    'Dashcam footage from {{date}}, {{start}} to {{end}} (UTC{{offset}}). Open the link to watch it and check that it is unaltered; no app or account is needed. The link expires on {{expiry}}.\n{{url}}',
  send: 'Send link',
  status: {
    active: 'Active',
    expired: 'Expired',
    revoked: 'Revoked',
  },
  expires: 'Expires {{date}}',
  created: 'Created {{date}}',
  revoke: {
    action: 'Revoke',
    title: 'Revoke this link?',
    body: 'It stops working at once. Files that were already downloaded stay with whoever has them.',
    confirm: 'Revoke link',
  },
  empty: {
    title: 'No shared links',
    body: 'Open a clip and tap Export to give an insurer a link.',
  },
  failed: 'Couldn’t load your links',
};
