import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useContext, useDeferredValue, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../../theme/tokens';
import { PageBackdrop } from '../art/PageBackdrop';
import { RoundButton } from '../ui/RoundButton';
import { OfflineBanner } from './OfflineBanner';
import { PageTitle, type PageTitleProps } from './PageTitle';
import { Wordmark } from './Wordmark';

interface Props extends PageTitleProps {
  children?: ReactNode;
  /** Round buttons either side of the wordmark. A pushed screen has Back on the left. */
  left?: ReactNode;
  right?: ReactNode;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  /** The children scroll themselves, as a FlashList does, and bring their own gutter. */
  list?: boolean;
  /** Uses the width of a desktop window. */
  wide?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({ children, left, right, footer, list, wide, onRefresh, scrollRef, ...title }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);
  const isPushed = !useContext(BottomTabBarHeightContext);
  const { key } = useRoute();
  const isFirst = useNavigationState(({ routes }) => routes[0]?.key === key);
  // A screen that a tap opens shows its title at once, and draws the rest without holding up the next tap.
  const content = useDeferredValue(true, isFirst) && children;
  const column = `w-full self-center ${wide ? 'max-w-wide' : 'max-w-column'}`;

  const refresh = () => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };
  const back = isPushed && !isFirst && (
    <RoundButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: palette.page }}>
      <PageBackdrop />
      <View
        role="main"
        className="flex-1"
        style={{ paddingTop: insets.top, paddingBottom: isPushed ? insets.bottom : 0 }}
      >
        <View className={`${column} flex-row items-center justify-between px-5 pb-1 pt-3`}>
          <View className="h-11 w-11">{left ?? back}</View>
          <Wordmark />
          <View className="h-11 w-11">{right}</View>
        </View>
        <OfflineBanner />
        {list ? (
          <View className={`${column} flex-1`}>
            <View className="px-5 pb-2">
              <PageTitle {...title} />
            </View>
            {content}
          </View>
        ) : (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={
              onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} colors={[palette.sindoor]} />
            }
          >
            <View className={`${column} gap-3 px-5 pb-8`}>
              <PageTitle {...title} />
              {content}
            </View>
          </ScrollView>
        )}
        {footer && <View className={`${column} gap-2 px-5 py-3`}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}
