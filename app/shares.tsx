export { SharesScreen as default } from '../src/screens/SharesScreen';
