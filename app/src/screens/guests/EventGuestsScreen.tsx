import { Screen } from '../../components/layout/Screen';

export function EventGuestsScreen() {
  return <Screen title="EventGuests" />;
}
