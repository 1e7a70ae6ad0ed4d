export { PlaybackScreen as default } from '../../src/screens/PlaybackScreen';
