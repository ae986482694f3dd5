import { Screen } from '../../components/layout/Screen';

export function MomentsScreen() {
  return <Screen title="Moments" />;
}
