import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { isOffline } from '../../api/failure';
import { describeFailure } from '../../i18n/describeFailure';
import { palette } from '../../theme/tokens';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Txt } from './Txt';

interface EmptyProps {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({ icon, message, action }: EmptyProps) {
  return (
    <View className="items-center gap-4 px-4 py-10">
      <IconDisc icon={icon} size={72} tint={palette.waveFront} color={palette.sindoor} />
      <Txt tone="muted" className="text-center">
        {message}
      </Txt>
      {action && <Button compact className="px-5" {...action} />}
    </View>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View className="py-16">
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={palette.sindoor} />
    </View>
  );
}

export function FailedState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: onRetry };
  return isOffline(error) ? (
    <EmptyState icon="cloud-offline-outline" message={t('common.offlineNothingSaved')} action={action} />
  ) : (
    <EmptyState icon="alert-circle-outline" message={describeFailure(error)} action={action} />
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A query's data, even if only saved from before; without any, its loading, failed or offline state. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <FailedState error={query.error} onRetry={() => query.refetch()} /> : <LoadingState />;
}
