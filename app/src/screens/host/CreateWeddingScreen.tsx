import { Screen } from '../../components/layout/Screen';

export function CreateWeddingScreen() {
  return <Screen title="CreateWedding" />;
}
