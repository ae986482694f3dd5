import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { EventNews } from '../../hooks/useEventNews';
import { useLanguage } from '../../i18n';
import { describeMoved } from '../../i18n/scheduleText';
import { phaseOf } from '../../utils/guestSchedule';
import { Button } from '../ui/Button';
import { Pill } from '../ui/Pill';
import { Txt } from '../ui/Txt';

interface Props {
  event: WeddingEvent;
  news: EventNews;
}

export function EventPills({ event, news, now }: Props & { now: number }) {
  const { t } = useTranslation();
  const phase = phaseOf(event, now);
  const move = news.moveOf(event);
  return (
    <>
      {phase === 'happening' && <Pill look="success" label={t('home.happening')} />}
      {phase === 'ended' && <Pill label={t('schedule.ended')} />}
      {news.isAdded(event) && <Pill look="solid" label={t('schedule.added')} />}
      {move && <Pill look="warning" label={t(`eventChange.${move.what}`)} />}
    </>
  );
}

/** The old time or venue, until the guest has seen it. */
export function MoveNotice({ event, news }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const move = news.moveOf(event);
  if (!move) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-end rounded-card bg-warningTint pl-4 pr-1">
      <Txt variant="secondary" tone="warning" role="status" className="shrink grow basis-[8rem] py-2">
        {t('eventChange.was', { value: describeMoved(move.what, move.before, language) })}
      </Txt>
      <Button kind="text" compact label={t('eventChange.gotIt')} onPress={() => news.markSeen(event)} />
    </View>
  );
}
