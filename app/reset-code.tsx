export { ResetCodeScreen as default } from '../src/screens/ResetCodeScreen';
