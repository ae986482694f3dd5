import { en, hi, registerTranslation } from 'react-native-paper-dates';

registerTranslation('en', en);
registerTranslation('hi', hi);
