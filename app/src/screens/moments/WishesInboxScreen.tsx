import { useTranslation } from 'react-i18next';
import { useWishes } from '../../api/wishes';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/moments/PagedList';
import { WishCard } from '../../components/moments/WishCard';
import { EmptyState } from '../../components/ui/States';

export default function WishesInboxScreen() {
  const { t } = useTranslation();
  return (
    <Screen list title={t('more.WishesInbox')} subtitle={t('more.WishesInboxHint')}>
      <PagedList query={useWishes()} empty={<EmptyState icon="mail-open-outline" message={t('wishes.emptyForHost')} />}>
        {(wish) => <WishCard wish={wish} />}
      </PagedList>
    </Screen>
  );
}
