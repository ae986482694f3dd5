// The app's one lazy chunk. Whatever two chunks shared would move into the first download.
import { addText } from '../i18n';
import { deferredText } from '../i18n/deferredText';

export * from './entry/deferred';
export * from './updates/deferred';
export * from './settings/deferred';
export * from './host/deferred';
export * from './guests/deferred';
export * from './invites/deferred';
export * from './import/deferred';
export * from './weddingDay/deferred';
export * from './moments/deferred';

addText(deferredText);
