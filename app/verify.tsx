export { VerifyScreen as default } from '../src/screens/VerifyScreen';
