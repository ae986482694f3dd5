import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import type { Wish } from '@wedding/contract/schemas/wishes';
import { fileAddress } from '../../api/media';
import { useLanguage } from '../../i18n';
import { formatMoment } from '../../i18n/dates';
import { palette, radii } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Txt } from '../ui/Txt';

export function WishPhoto({ uri }: { uri: string }) {
  const { t } = useTranslation();
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      accessibilityLabel={t('wishes.photo')}
      contentFit="contain"
      style={{ width: '100%', aspectRatio: 4 / 3, borderRadius: radii.card, backgroundColor: palette.sheet }}
    />
  );
}

export function WishCard({ wish }: { wish: Wish }) {
  const language = useLanguage();
  return (
    <Card className="gap-2">
      {wish.photoUrl && <WishPhoto uri={fileAddress(wish.photoUrl)} />}
      <Txt>{wish.text}</Txt>
      <Txt variant="secondary">{`${wish.guestName} · ${formatMoment(wish.createdAt, language)}`}</Txt>
    </Card>
  );
}
