import { Screen } from '../../components/layout/Screen';

export function SendQueueScreen() {
  return <Screen title="SendQueue" />;
}
