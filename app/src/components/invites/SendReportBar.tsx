import { useEffect } from 'react';
import { View } from 'react-native';
import type { SendReport } from '../../hooks/useSending';
import { announce } from '../../services/screenReader';
import { Button } from '../ui/Button';
import { Txt, type Tone } from '../ui/Txt';

const looks = {
  success: ['bg-successTint', 'success'],
  info: ['bg-sheet', 'ink'],
  error: ['bg-gulalTint', 'accent'],
} satisfies Record<SendReport['look'], [string, Tone]>;

/** A snackbar would cover the send button, and be gone before the host is back from WhatsApp. */
export function SendReportBar({ report: { look, message, action } }: { report: SendReport }) {
  const [background, tone] = looks[look];
  useEffect(() => announce(message), [message]);
  return (
    <View className={`min-h-11 flex-row items-center rounded-card pl-4 ${background}`}>
      <Txt variant="secondary" tone={tone} role="alert" className="min-w-0 flex-1 py-1.5 pr-2">
        {message}
      </Txt>
      {action && (
        <View className="max-w-[45%]">
          <Button compact kind="text" {...action} />
        </View>
      )}
    </View>
  );
}
