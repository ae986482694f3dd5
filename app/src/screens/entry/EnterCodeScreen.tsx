import { getStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { inviteCodeLength } from '@wedding/contract/rules/invite-code';
import { CodeBoxes } from '../../components/entry/CodeBoxes';
import { EntryShell } from '../../components/entry/EntryShell';
import { Button } from '../../components/ui/Button';
import { Txt } from '../../components/ui/Txt';
import { useCodeEntry } from '../../hooks/useCodeEntry';
import type { ScreenProps } from '../../navigation/types';
import { notify } from '../../store/feedback';
import { useIdentity, identityOf, useSession } from '../../store/session';

export function EnterCodeScreen({ navigation }: ScreenProps<'EnterCode'>) {
  const { t } = useTranslation();
  const identity = useIdentity();
  // A new identity gets a new stack by itself; the same guest just goes back.
  const entry = useCodeEntry(
    () => identityOf(useSession.getState()) === identity && navigation.popTo('GuestTabs', { screen: 'Home' }),
  );

  async function paste() {
    const text = await getStringAsync().catch(() => '');
    if (text) entry.edit(text);
    else notify(t('entry.nothingToPaste'));
  }

  return (
    <EntryShell title={t('entry.enterCode')}>
      <CodeBoxes
        label={t('entry.inviteCode')}
        hint={t('entry.codeHint')}
        error={entry.error}
        length={inviteCodeLength}
        value={entry.code}
        editable={!entry.locked}
        aria-disabled={entry.locked}
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="go"
        onChangeText={entry.edit}
        onSubmitEditing={entry.submit}
      />
      <Button
        label={t('entry.continue')}
        endIcon="arrow-forward"
        busy={entry.busy}
        disabled={entry.locked}
        onPress={entry.submit}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          kind="outline"
          icon="clipboard-outline"
          className="grow"
          label={t('entry.paste')}
          disabled={entry.locked}
          onPress={paste}
        />
        <Button
          compact
          kind="outline"
          icon="qr-code-outline"
          className="grow"
          label={t('entry.scanCard')}
          disabled={entry.locked}
          onPress={() => navigation.navigate('ScanInvite')}
        />
      </View>
      <Txt variant="secondary" className="text-center">
        {t('entry.noCode')}
      </Txt>
    </EntryShell>
  );
}
