import { Screen } from '../../components/layout/Screen';

export function EventEditorScreen() {
  return <Screen title="EventEditor" />;
}
