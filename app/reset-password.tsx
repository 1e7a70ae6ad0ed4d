export { ResetPasswordScreen as default } from '../src/screens/ResetPasswordScreen';
