export { GuestsScreen } from './GuestsScreen';
export { GuestDetailScreen } from './GuestDetailScreen';
export { GuestEditorScreen } from './GuestEditorScreen';
export { EventGuestsScreen } from './EventGuestsScreen';
