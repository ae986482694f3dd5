import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { buzz } from '../../services/haptics';
import { announce } from '../../services/screenReader';
import { shadows } from '../../theme/tokens';
import { RoundButton } from '../ui/RoundButton';
import { Txt } from '../ui/Txt';
import { Petals } from './Petals';

const petalFall = 420;

/** Celebrates the last answer without covering it, since its headcount may still need a change. */
export function FinishedBar({ onOpen, onClose }: { onOpen: () => void; onClose: () => void }) {
  const { t } = useTranslation();
  const message = t('rsvp.allAnswered');
  useEffect(() => {
    buzz(true);
    announce(message);
  }, [message]);
  return (
    <View style={shadows.hero} className="flex-row items-center gap-2 rounded-card bg-successDeep pr-2">
      <View className="absolute inset-x-0" style={{ top: -petalFall }}>
        <Petals fall={petalFall} />
      </View>
      <Pressable role="button" onPress={onOpen} className="flex-1 py-2.5 pl-4 active:opacity-70">
        <Txt variant="strong" tone="light" role="alert">
          {message}
        </Txt>
        <Txt variant="secondary" tone="light" className="underline">
          {t('rsvp.seeAnswers')}
        </Txt>
      </Pressable>
      <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}
