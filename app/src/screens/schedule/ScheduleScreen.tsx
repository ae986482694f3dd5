import { Screen } from '../../components/layout/Screen';

export function ScheduleScreen() {
  return <Screen title="Schedule" />;
}
