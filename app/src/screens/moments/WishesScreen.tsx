import { Screen } from '../../components/layout/Screen';

export function WishesScreen() {
  return <Screen title="Wishes" />;
}
