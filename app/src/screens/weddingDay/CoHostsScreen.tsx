import { Screen } from '../../components/layout/Screen';

export function CoHostsScreen() {
  return <Screen title="CoHosts" />;
}
