import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { InviteStatus } from '@wedding/contract/choices';
import { palette } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';
import { Legend } from './Legend';
import { SegmentedBar } from './SegmentedBar';

const statusColors = [
  ['replied', palette.success],
  ['opened', palette.marigoldLight],
  ['sent', palette.gulal],
  ['not_sent', palette.line],
] as const;

interface Props {
  /** Each invite stands under one status only. */
  counts: Record<InviteStatus, number>;
  /** Offered while any invite is unsent. */
  onSendNext?: () => void;
  onPickStatus?: (status: InviteStatus) => void;
  /** Shown under the legend. */
  children?: ReactNode;
}

export function InviteProgress({ counts, onSendNext, onPickStatus, children }: Props) {
  const { t } = useTranslation();
  const sent = counts.sent + counts.opened + counts.replied;
  const entries = statusColors.map(([status, color]) => ({
    color,
    count: counts[status],
    label: t(`inviteProgress.${status}`),
    onPress: onPickStatus && (() => onPickStatus(status)),
  }));
  return (
    <Card flush testID="invite-progress" className="px-4 pb-2 pt-1">
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-2">
        <Txt variant="strong" className="max-w-full py-2">
          {t('inviteProgress.sentOf', { sent, count: sent + counts.not_sent })}
        </Txt>
        {onSendNext && counts.not_sent > 0 && (
          <Pressable
            role="button"
            onPress={onSendNext}
            className="-mx-2 min-h-11 flex-row items-center gap-1 rounded-xl px-2 active:bg-gulalTint"
          >
            <Txt variant="label" tone="accent">
              {t('inviteProgress.sendNext')}
            </Txt>
            <Icon name="arrow-forward" size={16} color={palette.sindoor} />
          </Pressable>
        )}
      </View>
      <View className="gap-1.5">
        <SegmentedBar segments={entries} />
        <Legend entries={entries} />
        {children}
      </View>
    </Card>
  );
}
