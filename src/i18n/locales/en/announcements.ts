export const announcements = {
  title: 'Announcements',
  unread: 'New',
  emptyTitle: 'No announcements',
  emptyMessage: 'News about Roadseal will appear here.',
  errorTitle: 'Couldn’t load announcements',
  cachedOffline: 'You’re offline. These are the announcements saved on this phone.',
  cachedError: 'Couldn’t check for new announcements. These are the saved ones.',
};
