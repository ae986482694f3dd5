import { useTranslation } from 'react-i18next';
import { useWishes } from '../../api/wishes';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/moments/PagedList';
import { WishCard } from '../../components/moments/WishCard';
import { WishForm } from '../../components/moments/WishForm';
import { SectionTitle } from '../../components/ui/Rows';
import { EmptyState } from '../../components/ui/States';

export default function WishesScreen() {
  const { t } = useTranslation();
  return (
    <Screen list title={t('more.WishesInbox')} subtitle={t('wishes.private')}>
      <PagedList
        query={useWishes()}
        header={
          <>
            <WishForm />
            <SectionTitle>{t('wishes.mine')}</SectionTitle>
          </>
        }
        empty={<EmptyState icon="heart-outline" message={t('wishes.emptyForGuest')} />}
      >
        {(wish) => <WishCard wish={wish} />}
      </PagedList>
    </Screen>
  );
}
