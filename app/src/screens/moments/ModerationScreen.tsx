import { Screen } from '../../components/layout/Screen';

export function ModerationScreen() {
  return <Screen title="Moderation" />;
}
