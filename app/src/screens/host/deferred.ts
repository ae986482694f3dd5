export { DashboardScreen } from './DashboardScreen';
export { EventsScreen } from './EventsScreen';
export { EventEditorScreen } from './EventEditorScreen';
export { CreateWeddingScreen } from './CreateWeddingScreen';
export { WeddingsScreen } from './WeddingsScreen';
export { WeddingDetailsScreen } from './WeddingDetailsScreen';
