import { Screen } from '../../components/layout/Screen';

export function WeddingsScreen() {
  return <Screen title="Weddings" />;
}
