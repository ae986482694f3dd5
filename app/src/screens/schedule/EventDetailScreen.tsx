import { Screen } from '../../components/layout/Screen';

export function EventDetailScreen() {
  return <Screen title="EventDetail" />;
}
