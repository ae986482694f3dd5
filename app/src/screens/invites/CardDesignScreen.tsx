import { Screen } from '../../components/layout/Screen';

export function CardDesignScreen() {
  return <Screen title="CardDesign" />;
}
