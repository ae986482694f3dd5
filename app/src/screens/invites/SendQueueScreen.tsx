import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteData, type InviteSources } from '../../components/invites/InviteData';
import { SendReportBar } from '../../components/invites/SendReportBar';
import { SendView } from '../../components/invites/SendView';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { EmptyState, LoadingState } from '../../components/ui/States';
import { Txt } from '../../components/ui/Txt';
import { useNow } from '../../hooks/useNow';
import { useSending } from '../../hooks/useSending';
import { useSendRound } from '../../hooks/useSendRound';
import { useLanguage } from '../../i18n';
import { formatMoment } from '../../i18n/dates';
import type { ScreenProps } from '../../navigation/types';
import { setGuestFilter, useGuestFilter } from '../../store/guestFilter';
import { filterGuests } from '../../utils/filterGuests';
import { dueInvitation, dueReminder, placeInQueue, type Purpose } from '../../utils/sendQueue';

function Queue({ purpose, guests, ...sources }: InviteSources & { purpose: Purpose }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const filter = useGuestFilter();
  const now = useNow(60_000);
  const { round, noteSent, skip, bringBack, revisitSkipped } = useSendRound(purpose, guests);
  const sending = useSending(purpose, { onMarked: noteSent, onUndone: bringBack });
  const { events } = sources;

  const queue = useMemo(() => {
    if (!round) return undefined;
    const allDue = purpose === 'invite' ? dueInvitation(guests) : dueReminder(guests, events, round, now);
    const due = filterGuests(allDue, filter);
    return { ...placeInQueue(due, round), sent: round.sent.length, outsideFilter: allDue.length - due.length };
  }, [purpose, guests, events, round, now, filter]);

  if (!queue) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  const { guest, upcoming, position, total, sent, skipped, outsideFilter } = queue;

  if (!guest) {
    const isAllDone = skipped + outsideFilter === 0;
    const resume = (widen: () => void) => () => {
      sending.setReport(undefined);
      widen();
    };
    return (
      <Screen
        title={t(`sending.${purpose}.title`)}
        subtitle={sent > 0 ? t(`sending.${purpose}.tally`, { count: sent }) : undefined}
        footer={
          <>
            {sending.report && <SendReportBar report={sending.report} />}
            <Button label={t('common.done')} onPress={() => navigation.goBack()} />
          </>
        }
      >
        <EmptyState
          icon="checkmark-outline"
          message={
            guests.length === 0
              ? t('sending.noGuests')
              : t(isAllDone ? `sending.${purpose}.allDone` : 'sending.endOfList')
          }
        />
        {skipped > 0 && (
          <Button kind="outline" label={t('sending.revisit', { skipped })} onPress={resume(revisitSkipped)} />
        )}
        {outsideFilter > 0 && (
          <Button
            kind="outline"
            label={t('sending.dropFilter', { others: outsideFilter })}
            onPress={resume(() => setGuestFilter({}))}
          />
        )}
      </Screen>
    );
  }

  const skipGuest = () => {
    skip(guest.id);
    const undo = () => {
      bringBack(guest.id);
      sending.setReport(undefined);
    };
    const message = t('sending.skipped', { name: guest.name });
    sending.setReport({ look: 'info', message, action: { label: t('common.undo'), onPress: undo } });
  };
  return (
    <SendView
      {...sources}
      guest={guest}
      upcoming={upcoming}
      sending={sending}
      progress={t(`sending.${purpose}.progress`, { position, total })}
      action={<Button compact kind="text" label={t('sending.skip')} disabled={sending.isBusy} onPress={skipGuest} />}
    >
      {purpose === 'remind' && (
        <Txt variant="caption">
          {guest.remindedAt
            ? t('sending.lastReminded', { when: formatMoment(guest.remindedAt, language) })
            : t('sending.neverReminded')}
        </Txt>
      )}
      {outsideFilter > 0 && <Txt variant="caption">{t('sending.filtered', { others: outsideFilter })}</Txt>}
    </SendView>
  );
}

export default function SendQueueScreen({ route }: ScreenProps<'SendQueue'>) {
  // In a browser the purpose comes from the address, which can say anything.
  const purpose = route.params.purpose === 'remind' ? 'remind' : 'invite';
  return <InviteData>{(sources) => <Queue key={purpose} purpose={purpose} {...sources} />}</InviteData>;
}
