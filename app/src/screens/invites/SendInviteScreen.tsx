import { Screen } from '../../components/layout/Screen';

export function SendInviteScreen() {
  return <Screen title="SendInvite" />;
}
