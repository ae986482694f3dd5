import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Dashboard } from '@wedding/contract/schemas/dashboard';
import { useCramped } from '../../hooks/useCramped';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';

const tiles = [
  ['pendingPhotos', 'images-outline', 'Moderation'],
  ['pendingCircleRequests', 'people-circle-outline', 'CirclesAdmin'],
  ['openSongRequests', 'musical-notes-outline', 'SongQueue'],
] as const;

/** What guests have sent that waits for a host. */
export function WaitingTiles({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const cramped = useCramped();
  return (
    <View className={`gap-2 ${cramped ? '' : 'flex-row'}`}>
      {tiles.map(([name, icon, route]) => (
        <Card
          key={name}
          flush
          testID={name}
          className={`items-center px-2 py-2.5 ${cramped ? '' : 'flex-1'}`}
          onPress={() => navigate(route)}
        >
          <View className="flex-row items-center gap-2">
            <Icon name={icon} size={22} />
            <Txt variant="section" tone={dashboard[name] > 0 ? 'accent' : 'muted'}>
              {dashboard[name]}
            </Txt>
          </View>
          <Txt variant="caption" className="text-center">
            {t(`dashboard.${name}`)}
          </Txt>
        </Card>
      ))}
    </View>
  );
}
