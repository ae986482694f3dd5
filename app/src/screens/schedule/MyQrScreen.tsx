import { Screen } from '../../components/layout/Screen';

export function MyQrScreen() {
  return <Screen title="MyQr" />;
}
