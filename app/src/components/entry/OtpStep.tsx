import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OtpSent } from '@wedding/contract/schemas/sessions';
import { requestOtp, signInAsHost } from '../../api/sessions';
import { useNow } from '../../hooks/useNow';
import { describeFailure } from '../../i18n/describeFailure';
import { notify, notifyFailure } from '../../store/feedback';
import { Button } from '../ui/Button';
import { Txt } from '../ui/Txt';
import { CodeBoxes } from './CodeBoxes';

const otpLength = 6;
const resendTime = ({ resendInSeconds }: OtpSent) => Date.now() + resendInSeconds * 1000;

export function OtpStep({ sent, onChangeNumber }: { sent: OtpSent; onChangeNumber: () => void }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [resendAt, setResendAt] = useState(() => resendTime(sent));
  useNow(1000);
  const secondsToResend = Math.ceil((resendAt - Date.now()) / 1000);

  const verify = useMutation({ mutationFn: (entered: string) => signInAsHost(sent.phone, entered) });
  const resend = useMutation({
    mutationFn: () => requestOtp(sent.phone),
    onError: notifyFailure,
    onSuccess(again) {
      setResendAt(resendTime(again));
      setCode('');
      verify.reset();
      notify(t('hostSignIn.resent'));
    },
  });

  function edit(text: string) {
    const pasted =
      text.length > code.length + 1 ? (/(\d{6})\D*$/.exec(text)?.[1] ?? /\d{6}/.exec(text)?.[0]) : undefined;
    const next = pasted ?? text.replace(/\D/g, '').slice(0, otpLength);
    if (next === code) return;
    setCode(next);
    if (next.length === otpLength) verify.mutate(next);
    else verify.reset();
  }

  return (
    <>
      <Txt tone="muted">{t('hostSignIn.sentTo', { phone: sent.phone })}</Txt>
      <CodeBoxes
        label={t('hostSignIn.code')}
        error={verify.error ? describeFailure(verify.error) : undefined}
        length={otpLength}
        value={code}
        onChangeText={edit}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <Button
        label={t('hostSignIn.signIn')}
        endIcon="arrow-forward"
        busy={verify.isPending}
        disabled={code.length < otpLength}
        onPress={() => verify.mutate(code)}
      />
      <View className="flex-row flex-wrap justify-between">
        <Button
          compact
          kind="text"
          label={secondsToResend > 0 ? t('hostSignIn.resendIn', { seconds: secondsToResend }) : t('hostSignIn.resend')}
          disabled={secondsToResend > 0}
          busy={resend.isPending}
          onPress={resend.mutate}
        />
        <Button compact kind="text" label={t('hostSignIn.changeNumber')} onPress={onChangeNumber} />
      </View>
    </>
  );
}
