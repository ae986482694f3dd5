import { Screen } from '../../components/layout/Screen';

export function SongRequestScreen() {
  return <Screen title="SongRequest" />;
}
