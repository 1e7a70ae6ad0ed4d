export { LicenceScreen as default } from '../src/screens/LicenceScreen';
