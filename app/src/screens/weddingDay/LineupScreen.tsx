import { Screen } from '../../components/layout/Screen';

export function LineupScreen() {
  return <Screen title="Lineup" />;
}
