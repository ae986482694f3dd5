import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeed } from '../../api/media';
import { Screen } from '../../components/layout/Screen';
import { FullSize } from '../../components/moments/FullSize';
import { MomentActions, MomentDetails } from '../../components/moments/MomentDetails';
import { shownItems } from '../../components/moments/PagedList';
import { StatusPill } from '../../components/moments/Thumbnail';
import { RoundButton } from '../../components/ui/RoundButton';
import { Loaded, LoadingState } from '../../components/ui/States';
import type { ScreenProps } from '../../navigation/types';

/** The full-screen viewer. It closes when its item is deleted or can no longer be seen. */
export default function MomentScreen({ route, navigation }: ScreenProps<'Moment'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const feed = useFeed(route.params);
  const { hasNextPage, isFetching, isError, fetchNextPage } = feed;
  const items = shownItems(feed);
  const index = items?.findIndex(({ id }) => id === route.params.id) ?? -1;
  const item = items?.[index];
  const isGone = !item && !isFetching && feed.data !== undefined;
  const needsMore = Boolean(item) && index + 1 === items?.length && hasNextPage && !isFetching && !isError;

  useEffect(() => void (isGone && navigation.goBack()), [isGone, navigation]);
  useEffect(() => void (needsMore && fetchNextPage()), [needsMore, fetchNextPage]);

  if (!item) {
    return (
      <Screen>
        <Loaded query={feed}>{() => <LoadingState />}</Loaded>
      </Screen>
    );
  }

  const stepTo = (other: { id: string } | undefined) => ({
    disabled: !other,
    onPress: () => other && navigation.setParams({ id: other.id }),
  });
  return (
    <View role="main" className="flex-1 bg-black" style={{ paddingTop: insets.top }}>
      <StatusBar style="light" />
      <View className="flex-row items-center gap-2 px-5 py-3">
        <RoundButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
        <View className="flex-1 items-start">
          <StatusPill status={item.status} />
        </View>
        <RoundButton icon="chevron-back" label={t('moments.previous')} {...stepTo(items[index - 1])} />
        <RoundButton icon="chevron-forward" label={t('moments.next')} {...stepTo(items[index + 1])} />
      </View>
      <View className="flex-1 overflow-hidden">
        <FullSize item={item} />
      </View>
      <View className="mt-3 max-h-[40%] w-full max-w-column self-center rounded-t-hero bg-surface">
        <ScrollView tabIndex={0}>
          <View className="gap-3 px-5 pt-4" style={{ paddingBottom: insets.bottom + 16 }}>
            <MomentDetails item={item} />
            <MomentActions item={item} />
          </View>
        </ScrollView>
      </View>
    </View>
  );
}
