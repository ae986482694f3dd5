import { Screen } from '../../components/layout/Screen';

export function WishesInboxScreen() {
  return <Screen title="WishesInbox" />;
}
