import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { requestOtp } from '../../api/sessions';
import { EntryShell } from '../../components/entry/EntryShell';
import { OtpStep } from '../../components/entry/OtpStep';
import { TextField } from '../../components/forms/TextField';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Txt } from '../../components/ui/Txt';
import { describeFailure } from '../../i18n/describeFailure';

export default function HostSignInScreen() {
  const { t } = useTranslation();
  const [countryCode, setCountryCode] = useState('+91');
  const [number, setNumber] = useState('');
  const otp = useMutation({ mutationFn: requestOtp });
  // Autofill and pasting bring the country code along.
  const ask = () => otp.mutate(/^\s*(\+|00)/.test(number) ? number : `+${countryCode.replace(/^\+/, '')} ${number}`);

  if (otp.data) {
    return (
      <EntryShell title={t('hostSignIn.checkMessages')}>
        <OtpStep sent={otp.data} onChangeNumber={otp.reset} />
      </EntryShell>
    );
  }
  return (
    <EntryShell title={t('hostSignIn.title')}>
      <Txt tone="muted">{t('hostSignIn.intro')}</Txt>
      <View className="flex-row items-end gap-2">
        <View className="w-[5.25rem] max-w-[40%]">
          <TextField
            label={t('hostSignIn.country')}
            value={countryCode}
            onChangeText={setCountryCode}
            keyboardType="phone-pad"
            maxLength={4}
          />
        </View>
        <View className="flex-1">
          <TextField
            label={t('hostSignIn.phone')}
            value={number}
            onChangeText={setNumber}
            onSubmitEditing={ask}
            keyboardType="phone-pad"
            autoComplete="tel"
            autoFocus
          />
        </View>
      </View>
      {otp.error && <Notice message={describeFailure(otp.error)} />}
      <Button label={t('hostSignIn.sendCode')} endIcon="arrow-forward" busy={otp.isPending} onPress={ask} />
    </EntryShell>
  );
}
