import type { DeferredText } from '../i18n/deferredText';
import type { FirstText } from '../i18n/firstText';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: FirstText & DeferredText };
  }
}
