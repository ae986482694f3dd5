import { useTranslation } from 'react-i18next';
import { useCircles } from '../../api/circles';
import { Wall } from '../../components/moments/Wall';
import type { ScreenProps } from '../../navigation/types';

export default function CircleWallScreen({ route }: ScreenProps<'CircleWall'>) {
  const { t } = useTranslation();
  const { circleId } = route.params;
  const circle = useCircles().data?.find(({ id }) => id === circleId);
  return <Wall title={circle?.name ?? t('circles.one')} circleId={circleId} />;
}
