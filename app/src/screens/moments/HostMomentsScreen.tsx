import { Screen } from '../../components/layout/Screen';

export function HostMomentsScreen() {
  return <Screen title="HostMoments" />;
}
