export { UploadsScreen as default } from '../../src/screens/UploadsScreen';
