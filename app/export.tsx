export { ExportScreen as default } from '../src/screens/ExportScreen';
