import { Screen } from '../../components/layout/Screen';

export function ImportGuestsScreen() {
  return <Screen title="ImportGuests" />;
}
