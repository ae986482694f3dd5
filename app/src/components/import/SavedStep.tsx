import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '../../services/screenReader';
import { palette } from '../../theme/tokens';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconDisc } from '../ui/IconDisc';
import { Txt } from '../ui/Txt';
import type { ActionCounts } from './previewRows';

export function SavedStep({ counts, onAnother }: { counts: ActionCounts; onAnother: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary =
    [
      counts.add > 0 && t('import.added', { count: counts.add }),
      counts.update > 0 && t('import.changed', { count: counts.update }),
    ]
      .filter(Boolean)
      .join(', ') || t('import.nothingToSave');
  useEffect(() => announce(summary), [summary]);

  return (
    <Screen title={t('import.savedTitle')}>
      <Card className="items-center gap-3 py-8">
        <IconDisc icon="checkmark" size={72} color={palette.success} tint={palette.successTint} />
        <Txt variant="heading" role="alert" className="text-center">
          {summary}
        </Txt>
        <Txt variant="secondary" className="text-center">
          {t('import.savedHint')}
        </Txt>
      </Card>
      <Button
        label={t('import.seeGuests')}
        endIcon="arrow-forward"
        onPress={() => navigation.dispatch(StackActions.popTo('HostTabs', { screen: 'Guests' }))}
      />
      <Button kind="text" label={t('import.another')} onPress={onAnother} />
    </Screen>
  );
}
