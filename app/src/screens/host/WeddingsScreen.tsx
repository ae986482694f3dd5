import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWeddingsToOpen } from '../../api/hostWedding';
import { WeddingRows } from '../../components/host/WeddingRows';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { EmptyState, Loaded } from '../../components/ui/States';

export default function WeddingsScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const query = useWeddingsToOpen();
  return (
    <Screen title={t('more.Weddings')} count={query.data?.length} onRefresh={query.refetch}>
      <Loaded query={query}>
        {(weddings) =>
          weddings.length > 0 ? (
            <WeddingRows weddings={weddings} />
          ) : (
            <EmptyState icon="heart-outline" message={t('weddings.none')} />
          )
        }
      </Loaded>
      <Button kind="outline" icon="add" label={t('weddings.startAnother')} onPress={() => navigate('CreateWedding')} />
    </Screen>
  );
}
