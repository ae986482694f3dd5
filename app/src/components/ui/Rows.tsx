import { Children, Fragment, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { palette } from '../../theme/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Txt } from './Txt';

interface RowProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** Shown in place of the icon. */
  leading?: ReactNode;
  /** Shown in place of the chevron. It may hold buttons only if the row itself has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  destructive?: boolean;
}

export function Row({ title, description, icon, leading, trailing, onPress, destructive }: RowProps) {
  const layout = 'min-h-16 flex-row items-center gap-3 px-4 py-3';
  const content = (
    <>
      {leading ?? (icon && <IconDisc icon={icon} />)}
      <View className="flex-1">
        <Txt variant="strong" tone={destructive ? 'accent' : 'ink'}>
          {title}
        </Txt>
        {description ? <Txt variant="secondary">{description}</Txt> : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" color={palette.muted} />)}
    </>
  );
  return onPress ? (
    <Pressable role="button" onPress={() => void onPress()} className={`${layout} active:bg-gulalTint`}>
      {content}
    </Pressable>
  ) : (
    <View className={layout}>{content}</View>
  );
}

/** Rows in one card, with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View className="mx-4 h-px bg-line" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <Txt variant="section" role="heading" aria-level={2} className="mt-2">
      {children}
    </Txt>
  );
}
