import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pill } from '../ui/Pill';
import { Txt } from '../ui/Txt';

export interface PageTitleProps {
  title?: string;
  count?: number;
  subtitle?: string;
  /** A button beside the title. */
  titleAction?: ReactNode;
}

export function PageTitle({ title, count, subtitle, titleAction }: PageTitleProps) {
  if (!title) return null;
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full flex-row flex-wrap items-center gap-x-3">
          <Txt variant="title" role="heading" aria-level={1} className="max-w-full" maxFontSizeMultiplier={1.5}>
            {title}
          </Txt>
          {count !== undefined && <Pill look="solid" label={String(count)} />}
        </View>
        {titleAction}
      </View>
      {subtitle ? <Txt variant="secondary">{subtitle}</Txt> : null}
    </View>
  );
}
