import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EntryShell } from '../../components/entry/EntryShell';
import { Button } from '../../components/ui/Button';
import { Txt } from '../../components/ui/Txt';
import { useBecomeHost } from '../../hooks/useBecomeHost';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const becomeHost = useBecomeHost();
  return (
    <EntryShell title={t('entry.welcome')} tagline={t('entry.tagline')}>
      <Button label={t('entry.haveCode')} endIcon="arrow-forward" onPress={() => navigation.navigate('EnterCode')} />
      <Button kind="outline" label={t('entry.hosting')} onPress={becomeHost} />
      <Txt variant="secondary" className="mt-2 text-center">
        {t('entry.noCode')}
      </Txt>
    </EntryShell>
  );
}
