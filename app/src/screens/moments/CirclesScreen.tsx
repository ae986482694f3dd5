import { Screen } from '../../components/layout/Screen';

export function CirclesScreen() {
  return <Screen title="Circles" />;
}
