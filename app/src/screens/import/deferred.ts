export { ImportGuestsScreen } from './ImportGuestsScreen';
export { ExportGuestsScreen } from './ExportGuestsScreen';
