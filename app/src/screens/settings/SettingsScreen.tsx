import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGuestView } from '../../api/wedding';
import { Screen } from '../../components/layout/Screen';
import { LanguageChoice } from '../../components/settings/LanguageChoice';
import { SignOutRow } from '../../components/settings/SignOutRow';
import { Row, RowGroup } from '../../components/ui/Rows';
import { useBecomeHost } from '../../hooks/useBecomeHost';
import { useLanguage } from '../../i18n';
import { dotted, weddingName } from '../../i18n/scheduleText';
import { useSession } from '../../store/session';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const language = useLanguage();
  const { guest, wedding } = useGuestView().data ?? {};
  const isAlsoHost = useSession(({ host }) => host !== null);
  return (
    <Screen title={t('tabs.Settings')} subtitle={dotted(guest?.name, wedding && weddingName(wedding, language))}>
      <LanguageChoice />
      <RowGroup>
        <Row
          icon="key-outline"
          title={t('settings.anotherCode')}
          description={t('settings.anotherCodeHint')}
          onPress={() => navigate('EnterCode')}
        />
        <Row
          icon="ribbon-outline"
          title={t(isAlsoHost ? 'settings.switchToHost' : 'entry.hosting')}
          onPress={useBecomeHost()}
        />
      </RowGroup>
      <RowGroup>
        <SignOutRow
          label={t('settings.leave')}
          question={t('settings.leaveQuestion')}
          consequence={t('settings.leaveConsequence')}
        />
        <Row destructive icon="trash-outline" title={t('settings.deleteData')} onPress={() => navigate('DeleteData')} />
      </RowGroup>
    </Screen>
  );
}
