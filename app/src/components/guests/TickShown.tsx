import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/Button';

export function TickShown({ count, onTick }: { count: number; onTick: (ticked: boolean) => void }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <View className="-mx-3 -my-1 flex-row flex-wrap justify-between">
      <Button
        kind="text"
        compact
        icon="checkmark-done"
        label={t('guestList.selectShown', { shown: count })}
        onPress={() => onTick(true)}
      />
      <Button kind="text" compact label={t('guestList.unselectShown')} onPress={() => onTick(false)} />
    </View>
  );
}
