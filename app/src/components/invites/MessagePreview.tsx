import { View } from 'react-native';
import { Txt } from '../ui/Txt';

/** Shaped like a chat bubble, which is where the guest will read it. */
export function MessagePreview({ text }: { text: string }) {
  return (
    <View className="rounded-card rounded-tr-sm bg-successTint px-4 py-3">
      <Txt variant="secondary" tone="ink" selectable>
        {text}
      </Txt>
    </View>
  );
}
