import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Outcome } from '../../hooks/useSending';
import {
  sendCardAlone,
  sendCardWithText,
  sendSms,
  sendWhatsAppText,
  type CardFile,
  type Letter,
} from '../../services/inviteSharing';
import { palette } from '../../theme/tokens';
import type { Purpose } from '../../utils/sendQueue';
import { Button } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Txt } from '../ui/Txt';

type Share = () => Promise<Outcome>;

interface Props {
  purpose: Purpose;
  letter: Letter;
  /** Missing until it has been captured. */
  card: CardFile | undefined;
  isPrinting: boolean;
  isBusy: boolean;
  onSend: (share: Share) => unknown;
}

const copy = async (text: string): Promise<Outcome> =>
  (await setStringAsync(text)) ? 'copied' : Promise.reject(new Error('The clipboard refused the text.'));

export function SendButtons({ purpose, letter, card, isPrinting, isBusy, onSend }: Props) {
  const { t } = useTranslation();
  const otherWays = [
    { way: 'text', icon: 'logo-whatsapp', share: () => sendWhatsAppText(letter) },
    { way: 'sms', icon: 'chatbubble-outline', share: () => sendSms(letter) },
    { way: 'card', icon: 'image-outline', share: card && (() => sendCardAlone(card)) },
    { way: 'copy', icon: 'copy-outline', share: () => copy(letter.text) },
  ] as const satisfies { way: string; icon: IconName; share: Share | undefined }[];
  return (
    <>
      <Button
        label={t(`sending.${purpose}.send`)}
        icon="logo-whatsapp"
        busy={isBusy || isPrinting}
        disabled={!card && !isPrinting}
        onPress={() => card && onSend(() => sendCardWithText(letter, card))}
      />
      <View className="flex-row flex-wrap gap-2">
        {otherWays.map(({ way, icon, share }) => (
          <Pressable
            key={way}
            role="button"
            disabled={isBusy || !share}
            onPress={() => share && void onSend(share)}
            className={`min-h-12 min-w-14 grow items-center justify-center rounded-card border border-outline bg-surface px-1 py-1 active:bg-gulalTint ${share ? '' : 'opacity-50'}`}
          >
            <Icon name={icon} size={18} color={palette.sindoor} />
            <Txt variant="tag" tone="accent">
              {t(`sending.ways.${way}`)}
            </Txt>
          </Pressable>
        ))}
      </View>
    </>
  );
}
