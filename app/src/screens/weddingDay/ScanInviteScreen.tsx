import { Screen } from '../../components/layout/Screen';

export function ScanInviteScreen() {
  return <Screen title="ScanInvite" />;
}
