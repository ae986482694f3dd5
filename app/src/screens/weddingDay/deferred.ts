export { CheckInScreen } from './CheckInScreen';
export { ScanInviteScreen } from './ScanInviteScreen';
export { SongRequestScreen } from './SongRequestScreen';
export { SongQueueScreen } from './SongQueueScreen';
export { LineupScreen } from './LineupScreen';
export { CoHostsScreen } from './CoHostsScreen';
export { PerformanceScreen } from './PerformanceScreen';
