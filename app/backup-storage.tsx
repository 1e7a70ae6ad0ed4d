export { BackupStorageScreen as default } from '../src/screens/BackupStorageScreen';
