import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { HostedWedding } from '@wedding/contract/schemas/weddings';
import { useLanguage } from '../../i18n';
import { formatDateRange } from '../../i18n/dates';
import { cityName } from '../../i18n/names';
import { dotted } from '../../i18n/scheduleText';
import { openWedding, useSession } from '../../store/session';
import { Pill } from '../ui/Pill';
import { Row, RowGroup } from '../ui/Rows';

export function WeddingRows({ weddings }: { weddings: HostedWedding[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const openId = useSession(({ host }) => host?.weddingId);
  return (
    <RowGroup>
      {weddings.map((wedding) => {
        const isOpen = wedding.id === openId;
        const facts = [
          formatDateRange(wedding.startDate, wedding.endDate, 'long', language),
          cityName(wedding, language),
          wedding.role === 'cohost' && t('weddings.cohost'),
        ];
        return (
          <Row
            key={wedding.id}
            icon={isOpen ? 'heart' : 'heart-outline'}
            title={wedding.title}
            description={dotted(...facts)}
            trailing={isOpen ? <Pill look="success" label={t('weddings.current')} /> : undefined}
            onPress={() => (isOpen ? navigation.goBack() : openWedding(wedding.id))}
          />
        );
      })}
    </RowGroup>
  );
}
