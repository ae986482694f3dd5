import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/States';

export function NoGuests() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerClassName="w-full max-w-column gap-3 self-center px-5 pb-6">
      <EmptyState icon="people-outline" message={t('guestList.empty')} />
      <Button
        icon="download-outline"
        label={t('guestList.importFirst')}
        onPress={() => navigation.navigate('ImportGuests')}
      />
      <Button
        kind="outline"
        icon="person-add-outline"
        label={t('guestList.addFirst')}
        onPress={() => navigation.navigate('GuestEditor')}
      />
    </ScrollView>
  );
}
