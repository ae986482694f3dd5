import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Wedding } from '@wedding/contract/schemas/weddings';
import { useCramped } from '../../hooks/useCramped';
import { useOnLeave } from '../../hooks/useOnLeave';
import { shadows } from '../../theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { Txt } from '../ui/Txt';
import { ContactDialog } from './ContactDialog';

function Tile({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  const shape = useCramped() ? 'w-full flex-row gap-3 px-4' : 'min-h-19 grow basis-[28%] justify-center gap-1 px-1';
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={shadows.row}
      className={`items-center rounded-card border border-line bg-surface py-2 active:bg-gulalTint ${shape}`}
    >
      <Icon name={icon} size={26} />
      <Txt variant="label" className="max-w-full shrink text-center">
        {label}
      </Txt>
    </Pressable>
  );
}

export function HomeTiles({ wedding: { contactName, contactPhone } }: { wedding: Wedding }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [contacting, setContacting] = useState(false);
  useOnLeave(() => setContacting(false));
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Tile
        icon="calendar-outline"
        label={t('tabs.Schedule')}
        onPress={() => navigation.navigate('GuestTabs', { screen: 'Schedule' })}
      />
      <Tile
        icon="images-outline"
        label={t('tabs.Moments')}
        onPress={() => navigation.navigate('GuestTabs', { screen: 'Moments' })}
      />
      <Tile
        icon="people-circle-outline"
        label={t('home.tiles.circles')}
        onPress={() => navigation.navigate('Circles')}
      />
      <Tile
        icon="musical-notes-outline"
        label={t('home.tiles.songs')}
        onPress={() => navigation.navigate('SongRequest')}
      />
      <Tile icon="heart-outline" label={t('home.tiles.wishes')} onPress={() => navigation.navigate('Wishes')} />
      {contactPhone && <Tile icon="call-outline" label={t('home.tiles.contact')} onPress={() => setContacting(true)} />}
      {contactPhone && contacting && (
        <ContactDialog name={contactName} phone={contactPhone} onClose={() => setContacting(false)} />
      )}
    </View>
  );
}
