import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dotted } from '../../i18n/scheduleText';
import { announce } from '../../services/screenReader';
import { palette } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';

interface Props {
  saving: boolean;
  recordedByHost: boolean;
  /** The party size, where there is a headcount to limit. */
  limit?: number;
}

export function SaveStatus({ saving, recordedByHost, limit }: Props) {
  const { t } = useTranslation();
  const wasSaving = useRef(saving);
  useEffect(() => {
    if (wasSaving.current && !saving) announce(t('common.saved'));
    wasSaving.current = saving;
  }, [saving, t]);

  const saved = t(recordedByHost ? 'rsvp.recordedByHost' : 'common.saved');
  return (
    <View role="status" className="flex-row items-center gap-1">
      <Icon
        name={saving ? 'sync-outline' : 'checkmark-circle'}
        size={14}
        color={saving ? palette.muted : palette.success}
      />
      <Txt variant="caption" tone={saving ? 'muted' : 'success'} className="shrink">
        {dotted(saving ? t('rsvp.saving') : saved, limit !== undefined && t('rsvp.upTo', { limit }))}
      </Txt>
    </View>
  );
}
