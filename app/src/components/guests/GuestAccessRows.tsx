import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Guest } from '@wedding/contract/schemas/guests';
import { useCodeAction, useRemoveGuest } from '../../api/guests';
import { confirm, notify, notifyFailure } from '../../store/feedback';
import { Row, RowGroup } from '../ui/Rows';

const icons = { regenerate: 'refresh-outline', revoke: 'ban-outline', remove: 'trash-outline' } as const;
type Action = keyof typeof icons;

export function GuestAccessRows({ guest }: { guest: Guest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const codeAction = useCodeAction(guest.id);
  const removal = useRemoveGuest(guest.id);
  const { name } = guest;

  async function ask(action: Action) {
    const agreed = await confirm({
      title: t(`guestAccess.${action}.question`),
      message: t(`guestAccess.${action}.effect`, { name }),
      confirmLabel: t(`guestAccess.${action}.title`),
    });
    if (!agreed) return;
    if (action === 'remove') {
      await removal.mutateAsync();
      if (navigation.isFocused()) navigation.goBack();
    } else await codeAction.mutateAsync(action);
    const sendNewCode = {
      label: t('guestDetail.send'),
      onPress: () => navigation.navigate('SendInvite', { guestId: guest.id }),
    };
    notify(t(`guestAccess.${action}.done`, { name }), action === 'regenerate' ? sendNewCode : undefined);
  }

  const row = (action: Action) => (
    <Row
      icon={icons[action]}
      title={t(`guestAccess.${action}.title`)}
      description={t(`guestAccess.${action}.hint`)}
      destructive={action === 'remove'}
      onPress={() => ask(action).catch(notifyFailure)}
    />
  );

  return (
    <RowGroup>
      {row('regenerate')}
      {guest.codeStatus === 'active' && row('revoke')}
      {row('remove')}
    </RowGroup>
  );
}
