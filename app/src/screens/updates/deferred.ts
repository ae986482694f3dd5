export { AnnounceScreen } from './AnnounceScreen';
