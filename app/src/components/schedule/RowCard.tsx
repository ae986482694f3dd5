import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useCramped } from '../../hooks/useCramped';
import { Card } from '../ui/Card';
import { Row } from '../ui/Rows';

/** One row as a card, with an optional action under it. Large text gets the icon's room. */
export function RowCard({ children, ...row }: ComponentProps<typeof Row> & { children?: ReactNode }) {
  const cramped = useCramped();
  return (
    <Card flush>
      <Row {...row} {...(cramped && { icon: undefined, leading: undefined })} />
      {children && <View className="px-4 pb-3">{children}</View>}
    </Card>
  );
}
