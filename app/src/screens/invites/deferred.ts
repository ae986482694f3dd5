export { SendInviteScreen } from './SendInviteScreen';
export { SendQueueScreen } from './SendQueueScreen';
export { CardDesignScreen } from './CardDesignScreen';
