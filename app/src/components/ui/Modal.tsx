import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal as NativeModal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveModals } from '../../services/AboveModals';
import { radii, shadows } from '../../theme/tokens';
import { Txt } from './Txt';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay in view while the rest scrolls. */
  actions?: ReactNode;
  /** It may open while another dialog or a sheet is up. It would also cover a share sheet or a picker. */
  aboveOthers?: boolean;
}

/** A centred dialog, open while it is mounted. It holds the focus, and closes on Back, Escape or a tap outside. */
export function Modal({ title, onClose, children, actions, aboveOthers }: Props) {
  const insets = useSafeAreaInsets();
  const dialog = (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }} onAccessibilityEscape={onClose}>
      <View
        className="flex-1 items-center justify-center px-4"
        style={{ paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 }}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-ink/50" />
        <View
          className="max-h-full w-full max-w-[440px] bg-surface py-5"
          style={[shadows.hero, { borderRadius: radii.hero }]}
        >
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-5">
            <Txt variant="heading" role="heading" aria-level={2}>
              {title}
            </Txt>
            {children}
          </ScrollView>
          {actions && <View className="gap-2 px-5 pt-4">{actions}</View>}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
  if (aboveOthers && AboveModals) return <AboveModals>{dialog}</AboveModals>;
  return (
    <NativeModal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      {dialog}
    </NativeModal>
  );
}
