import { Screen } from '../../components/layout/Screen';

export function GuestEditorScreen() {
  return <Screen title="GuestEditor" />;
}
