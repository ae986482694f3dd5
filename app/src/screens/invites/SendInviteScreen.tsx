import { useTranslation } from 'react-i18next';
import { InviteData } from '../../components/invites/InviteData';
import { SendView } from '../../components/invites/SendView';
import { Screen } from '../../components/layout/Screen';
import { Pill } from '../../components/ui/Pill';
import { EmptyState } from '../../components/ui/States';
import { Txt } from '../../components/ui/Txt';
import { useSending } from '../../hooks/useSending';
import { useLanguage } from '../../i18n';
import { formatMoment } from '../../i18n/dates';
import type { ScreenProps } from '../../navigation/types';

export default function SendInviteScreen({ route, navigation }: ScreenProps<'SendInvite'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const sending = useSending('invite');
  const { guestId } = route.params;
  return (
    <InviteData>
      {({ guests, ...sources }) => {
        const guest = guests.find(({ id }) => id === guestId);
        if (guest?.codeStatus !== 'active') {
          const openGuest = {
            label: t('sending.openGuest'),
            onPress: () => navigation.popTo('GuestDetail', { guestId }),
          };
          return (
            <Screen title={guest?.name}>
              <EmptyState
                icon="ban-outline"
                message={guest ? t('sending.revoked') : t('errors.not_found')}
                action={guest && openGuest}
              />
            </Screen>
          );
        }
        const { inviteStatus, invitedAt } = guest;
        const look = inviteStatus === 'not_sent' ? 'neutral' : 'success';
        return (
          <SendView
            {...sources}
            guest={guest}
            sending={sending}
            action={<Pill look={look} label={t(`inviteStatuses.${inviteStatus}`)} />}
          >
            {invitedAt && (
              <Txt variant="caption">{t('sending.lastSent', { when: formatMoment(invitedAt, language) })}</Txt>
            )}
          </SendView>
        );
      }}
    </InviteData>
  );
}
