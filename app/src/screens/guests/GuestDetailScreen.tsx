import { Screen } from '../../components/layout/Screen';

export function GuestDetailScreen() {
  return <Screen title="GuestDetail" />;
}
