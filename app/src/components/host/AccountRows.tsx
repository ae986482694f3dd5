import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { switchRole, useSession } from '../../store/session';
import { SignOutRow } from '../settings/SignOutRow';
import { Row, RowGroup } from '../ui/Rows';

/** What any signed-in host can do, with or without a wedding. */
export function AccountRows() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isAlsoGuest = useSession(({ guest }) => guest !== null);
  return (
    <RowGroup>
      <Row
        icon="key-outline"
        title={t(isAlsoGuest ? 'more.switchToGuest' : 'entry.haveCode')}
        onPress={() => (isAlsoGuest ? switchRole('guest') : navigate('EnterCode'))}
      />
      <SignOutRow
        label={t('more.signOut')}
        question={t('more.signOutQuestion')}
        consequence={t('more.signOutConsequence')}
      />
      <Row destructive icon="trash-outline" title={t('settings.deleteData')} onPress={() => navigate('DeleteData')} />
    </RowGroup>
  );
}
