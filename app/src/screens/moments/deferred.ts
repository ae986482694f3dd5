export { MomentsScreen } from './MomentsScreen';
export { CirclesScreen } from './CirclesScreen';
export { WishesScreen } from './WishesScreen';
export { HostMomentsScreen } from './HostMomentsScreen';
export { ModerationScreen } from './ModerationScreen';
export { CirclesAdminScreen } from './CirclesAdminScreen';
export { WishesInboxScreen } from './WishesInboxScreen';
export { DeleteDataScreen } from './DeleteDataScreen';
