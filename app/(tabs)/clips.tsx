export { ClipsScreen as default } from '../../src/screens/ClipsScreen';
