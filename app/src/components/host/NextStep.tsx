import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Dashboard } from '@wedding/contract/schemas/dashboard';
import type { Wedding } from '@wedding/contract/schemas/weddings';
import { useGuestShortcuts } from '../../hooks/useGuestShortcuts';
import { palette } from '../../theme/tokens';
import { setupProgress, type SetupStep } from '../../utils/hostProgress';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';

/** A new wedding's four steps, with the next one open. It goes once all are done. */
export function NextStep({ wedding, dashboard }: { wedding: Wedding; dashboard: Dashboard }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { sendToAll } = useGuestShortcuts();
  const steps = setupProgress(wedding, dashboard);
  const next = steps.find(({ done }) => !done)?.step;
  if (!next) return null;

  const addEvent = () => navigate('EventEditor');
  const actions: Record<SetupStep, [label: string, onPress: () => void][]> = {
    events: [[t('events.add'), addEvent]],
    guests: [
      [t('setup.import'), () => navigate('ImportGuests')],
      [t('setup.addOne'), () => navigate('GuestEditor')],
    ],
    card: [
      [t('setup.design'), () => navigate('CardDesign')],
      [t('setup.sendAsIs'), () => sendToAll('invite')],
    ],
    send: [[t('setup.startSending'), () => sendToAll('invite')]],
  };

  return (
    <Card testID="next-step" className="gap-3">
      <Txt variant="section" role="heading" aria-level={2}>
        {t('setup.title')}
      </Txt>
      {steps.map(({ step, done }, index) => (
        <View key={step} className="flex-row items-start gap-3">
          <View
            className={`min-h-6 min-w-6 items-center justify-center rounded-full ${done ? 'bg-success' : step === next ? 'bg-sindoor' : 'bg-sheet'}`}
          >
            {done ? (
              <Icon name="checkmark" size={16} color={palette.surface} />
            ) : (
              <Txt variant="tag" tone={step === next ? 'light' : 'muted'} className="px-1">
                {index + 1}
              </Txt>
            )}
          </View>
          {step === next ? (
            <View className="flex-1 gap-2">
              <View>
                <Txt variant="strong">{t(`setup.${step}`)}</Txt>
                <Txt variant="secondary">{t(`setup.${step}Hint`)}</Txt>
              </View>
              <View className="flex-row flex-wrap gap-2">
                {actions[step].map(([label, onPress], rank) => (
                  <Button
                    key={label}
                    compact
                    kind={rank === 0 ? 'primary' : 'outline'}
                    className="grow"
                    label={label}
                    onPress={onPress}
                  />
                ))}
              </View>
            </View>
          ) : (
            <View className="flex-1 items-start">
              <Txt tone="muted" className="max-w-full">
                {t(done ? `setup.${step}Done` : `setup.${step}`)}
              </Txt>
              {/* A list's columns can match only the events that exist when it is imported. */}
              {step === 'events' && next === 'guests' && (
                <Button
                  compact
                  kind="text"
                  icon="add"
                  className="-ml-3"
                  label={t('events.addAnother')}
                  onPress={addEvent}
                />
              )}
            </View>
          )}
        </View>
      ))}
    </Card>
  );
}
