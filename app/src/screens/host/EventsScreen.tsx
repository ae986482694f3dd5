import { Screen } from '../../components/layout/Screen';

export function EventsScreen() {
  return <Screen title="Events" />;
}
