import { Screen } from '../../components/layout/Screen';

export function WeddingDetailsScreen() {
  return <Screen title="WeddingDetails" />;
}
