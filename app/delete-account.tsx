export { DeleteAccountScreen as default } from '../src/screens/DeleteAccountScreen';
