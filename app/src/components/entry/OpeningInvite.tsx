import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PageBackdrop } from '../art/PageBackdrop';
import { LoadingState } from '../ui/States';
import { Txt } from '../ui/Txt';

export function OpeningInvite() {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center bg-page px-5">
      <PageBackdrop />
      <Txt variant="heading" className="text-center">
        {t('entry.opening')}
      </Txt>
      <LoadingState />
    </View>
  );
}
