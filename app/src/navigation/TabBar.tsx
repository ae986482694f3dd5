import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, useWindowDimensions, View } from 'react-native';
import { Icon } from '../components/ui/Icon';
import { Txt } from '../components/ui/Txt';
import { palette } from '../theme/tokens';
import type { TabEntry } from './types';

// VoiceOver doesn't announce the tab role.
const role = Platform.OS === 'ios' ? 'button' : 'tab';

function Badge({ useCount }: { useCount: () => number }) {
  const count = useCount();
  if (count === 0) return null;
  return (
    <View className="absolute -top-1 left-4 min-w-4.5 items-center rounded-full bg-sindoor px-1">
      <Txt variant="tag" tone="light" allowFontScaling={false} style={{ fontSize: 12, lineHeight: 18 }}>
        {count}
      </Txt>
    </View>
  );
}

interface ButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: TabEntry;
  selected: boolean;
}

const TabButton = memo(function TabButton({ tab, selected, navigation }: ButtonProps) {
  const { t } = useTranslation();
  const label = t(`tabs.${tab.name}`);
  const fontSize = useWindowDimensions().width < 360 ? 10 : 11;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-selected={selected}
      onPress={() => navigation.navigate(tab.name)}
      className="h-15 flex-1 items-center justify-center active:opacity-60"
    >
      <View>
        <Icon name={tab.icons[selected ? 1 : 0]} size={24} color={selected ? palette.gulal : palette.muted} />
        {tab.useBadge && <Badge useCount={tab.useBadge} />}
      </View>
      <Txt
        variant="tag"
        tone={selected ? 'accent' : 'muted'}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: 17 }}
      >
        {label}
      </Txt>
    </Pressable>
  );
});

/** A tap redraws two buttons. React Navigation's own bar redraws them all, and is too slow for a cheap phone. */
export function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: TabEntry[] }) {
  return (
    <View className="border-t border-line bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {tabs.map((tab, index) => (
          <TabButton key={tab.name} tab={tab} selected={index === state.index} navigation={navigation} />
        ))}
      </View>
    </View>
  );
}
