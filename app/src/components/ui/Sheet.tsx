import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radii } from '../../theme/tokens';
import { RoundButton } from './RoundButton';
import { Txt } from './Txt';

const widest = 600;

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
);

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. It brings in Reanimated, so only deferred screens may use it. */
export function Sheet({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <GestureHandlerRootView style={{ flex: 1 }}>
          <BottomSheet
            enablePanDownToClose
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={insets.top + 24}
            onClose={onClose}
            backdropComponent={Backdrop}
            handleComponent={null}
            backgroundComponent={null}
            style={{
              marginHorizontal: Math.max(0, (width - widest) / 2),
              overflow: 'hidden',
              backgroundColor: palette.sheet,
              borderTopLeftRadius: radii.hero,
              borderTopRightRadius: radii.hero,
            }}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-3 px-5 pt-2" style={{ paddingBottom: insets.bottom + 20 }}>
                <View className="h-1 w-10 self-center rounded-full bg-outline" />
                <View className="flex-row items-center gap-3">
                  <Txt variant="heading" role="heading" aria-level={2} className="flex-1">
                    {title}
                  </Txt>
                  <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
