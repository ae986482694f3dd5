import { Screen } from '../../components/layout/Screen';

export function CirclesAdminScreen() {
  return <Screen title="CirclesAdmin" />;
}
