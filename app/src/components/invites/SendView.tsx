import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import type { Guest } from '@wedding/contract/schemas/guests';
import { useCardImage } from '../../hooks/useCardImage';
import { useNow } from '../../hooks/useNow';
import type { Sending } from '../../hooks/useSending';
import { dotted } from '../../i18n/scheduleText';
import { cardFileName, invitationFor } from '../../utils/invitation';
import { inviteMessage, reminderMessage } from '../../utils/inviteMessage';
import { unansweredEvents } from '../../utils/sendQueue';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { RoundButton } from '../ui/RoundButton';
import { SectionTitle } from '../ui/Rows';
import { Txt } from '../ui/Txt';
import { CardPreview } from './CardPreview';
import { GuestLanguage } from './GuestLanguage';
import type { InviteSources } from './InviteData';
import { LocalLinkNotice } from './LocalLinkNotice';
import { MessagePreview } from './MessagePreview';
import { SendButtons } from './SendButtons';
import { SendReportBar } from './SendReportBar';

interface Props extends Pick<InviteSources, 'wedding' | 'events'> {
  guest: Guest;
  /** Whose card to have ready next. */
  upcoming?: Guest;
  sending: Sending;
  /** After the phone number, such as the place in the queue. */
  progress?: string;
  /** Beside the name. */
  action?: ReactNode;
  /** Under the name. */
  children?: ReactNode;
}

/** Card, text and number all come from the one `guest` of a render. */
export function SendView({ wedding, events, guest, upcoming, sending, progress, action, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(60_000);
  const invitation = invitationFor(guest, wedding, events);
  const text =
    sending.purpose === 'invite'
      ? inviteMessage(invitation, wedding.inviteMessage)
      : reminderMessage(invitationFor(guest, wedding, unansweredEvents(guest, events, now)));
  const { png, hasFailed, retry, printer } = useCardImage(
    invitation,
    upcoming && invitationFor(upcoming, wedding, events),
  );

  const scroller = useRef<ScrollView>(null);
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [guest.id]);

  const report = hasFailed
    ? ({ look: 'error', message: t('sending.noImage'), action: { label: t('common.retry'), onPress: retry } } as const)
    : undefined;
  const editCard = () => navigation.navigate('CardDesign');
  return (
    <Screen
      scrollRef={scroller}
      right={<RoundButton icon="color-palette-outline" label={t('cardDesign.open')} onPress={editCard} />}
      footer={
        <>
          {report && <SendReportBar report={report} />}
          {sending.report && <SendReportBar report={sending.report} />}
          <SendButtons
            purpose={sending.purpose}
            letter={{ phone: guest.phone, text }}
            card={png ? { name: cardFileName(guest), pngBase64: png } : undefined}
            isPrinting={!png && !hasFailed}
            isBusy={sending.isBusy}
            onSend={(share) => sending.send(guest, share)}
          />
          {printer}
        </>
      }
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Txt variant="section" role="heading" aria-level={1}>
            {guest.name}
          </Txt>
          <Txt variant="secondary">{dotted(guest.phoneDisplay ?? t('sending.noPhone'), progress)}</Txt>
          {children}
        </View>
        {action}
      </View>
      {!guest.phone && <Notice look="info" message={t('sending.pickChat')} />}
      {invitation.functions.length === 0 && <Notice look="warning" message={t('sending.noFunctions')} />}
      <CardPreview invitation={invitation} />
      {!wedding.linksReachable && <LocalLinkNotice link={guest.inviteUrl} />}
      <SectionTitle>{t('sending.message')}</SectionTitle>
      <MessagePreview text={text} />
      <Txt variant="caption">{t('sending.alsoCopied')}</Txt>
      <GuestLanguage guestId={guest.id} language={invitation.language} weddingLanguage={wedding.cardLanguage} />
      <Button compact kind="outline" icon="create-outline" label={t('cardDesign.edit')} onPress={editCard} />
    </Screen>
  );
}
