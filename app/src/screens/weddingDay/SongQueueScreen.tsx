import { Screen } from '../../components/layout/Screen';

export function SongQueueScreen() {
  return <Screen title="SongQueue" />;
}
