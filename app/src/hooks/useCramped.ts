import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../services/textScale';

const narrowestRoomyWidth = 290;

/** The text is so large for this screen that what stands side by side should stack. */
export function useCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < narrowestRoomyWidth;
}
