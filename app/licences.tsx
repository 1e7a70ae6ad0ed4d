export { LicencesScreen as default } from '../src/screens/LicencesScreen';
