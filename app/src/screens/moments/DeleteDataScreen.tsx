import { Screen } from '../../components/layout/Screen';

export function DeleteDataScreen() {
  return <Screen title="DeleteData" />;
}
