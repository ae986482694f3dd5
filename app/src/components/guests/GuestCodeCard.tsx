import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spaceCode } from '@wedding/contract/rules/invite-code';
import type { Guest } from '@wedding/contract/schemas/guests';
import { useUnmarkSent } from '../../api/invites';
import { useLanguage } from '../../i18n';
import { formatMoment } from '../../i18n/dates';
import { notify, notifyFailure } from '../../store/feedback';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { RoundButton } from '../ui/RoundButton';
import { Txt } from '../ui/Txt';
import { Fact, StatusPill } from './GuestMarks';

const milestones = [
  ['invitedAt', 'paper-plane-outline'],
  ['remindedAt', 'notifications-outline'],
  ['lastSeenAt', 'mail-open-outline'],
] as const;

/** The invite code, how far the invitation has come, and the way to send it. */
export function GuestCodeCard({ guest }: { guest: Guest }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const unmark = useUnmarkSent();
  const isActive = guest.codeStatus === 'active';

  const copy = () =>
    setStringAsync(guest.inviteCode).then(
      (copied) => notify(t(copied ? 'guestDetail.copied' : 'common.unexpected')),
      notifyFailure,
    );

  return (
    <Card className="gap-3">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Txt variant="secondary">{t('guestDetail.code')}</Txt>
          <StatusPill guest={guest} />
        </View>
        <View className="mt-1 flex-row flex-wrap items-center gap-x-3">
          <Txt
            selectable
            testID="invite-code"
            variant="figure"
            tone={isActive ? 'ink' : 'muted'}
            className={`max-w-full tracking-[2px] ${isActive ? '' : 'line-through'}`}
          >
            {spaceCode(guest.inviteCode)}
          </Txt>
          {isActive && <RoundButton icon="copy-outline" label={t('guestDetail.copy')} onPress={copy} />}
        </View>
      </View>
      {milestones.some(([key]) => guest[key]) && (
        <View className="gap-1">
          {milestones.map(([key, icon]) => {
            const time = guest[key];
            return (
              time && (
                <Fact key={key} icon={icon}>
                  {t(`guestDetail.${key}`, { time: formatMoment(time, language) })}
                </Fact>
              )
            );
          })}
        </View>
      )}
      {isActive ? (
        <Button
          icon="paper-plane-outline"
          kind={guest.inviteStatus === 'not_sent' ? 'primary' : 'outline'}
          label={t(guest.invitedAt ? 'guestDetail.sendAgain' : 'guestDetail.send')}
          onPress={() => navigation.navigate('SendInvite', { guestId: guest.id })}
        />
      ) : (
        <Notice look="warning" message={t('guestDetail.revokedNotice')} />
      )}
      {isActive && guest.inviteStatus === 'sent' && (
        <Button
          kind="text"
          compact
          className="-my-1"
          label={t('guestDetail.unmarkSent')}
          busy={unmark.isPending}
          onPress={() => unmark.mutateAsync(guest.id).catch(notifyFailure)}
        />
      )}
    </Card>
  );
}
