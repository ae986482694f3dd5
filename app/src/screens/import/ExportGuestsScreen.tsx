import { Screen } from '../../components/layout/Screen';

export function ExportGuestsScreen() {
  return <Screen title="ExportGuests" />;
}
