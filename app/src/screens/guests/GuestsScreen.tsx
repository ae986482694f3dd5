import { Screen } from '../../components/layout/Screen';

export function GuestsScreen() {
  return <Screen title="Guests" />;
}
