import { Screen } from '../../components/layout/Screen';

export function AnnounceScreen() {
  return <Screen title="Announce" />;
}
