export { AnnouncementsScreen as default } from '../src/screens/AnnouncementsScreen';
