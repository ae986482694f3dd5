import { Screen } from '../../components/layout/Screen';

export function CheckInScreen() {
  return <Screen title="CheckIn" />;
}
