import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../theme';
import { Text } from './Text';

const ENTER_ANIMATION = FadeInDown.duration(160);

interface SheetProps {
  title: string;
  children: ReactNode;
  onClose: () => void;
}

/**
 * A bottom sheet that is open while mounted. It has no exit animation, because iOS ignores touches
 * when one modal opens while another is still closing.
 */
export function Sheet({ title, children, onClose }: SheetProps) {
  const { t } = useTranslation();
  const bottomInset = useSafeAreaInsets().bottom;
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);
  // iOS would otherwise reopen the keyboard of the screen beneath when the sheet closes.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={styles.fill}
        >
          <Pressable role="button" aria-label={t('close')} onPress={onClose} style={styles.fill} />
          <Animated.View
            entering={ENTER_ANIMATION}
            onAccessibilityEscape={onClose}
            style={styles.sheet}
          >
            <GestureDetector gesture={swipeDown}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <Text role="heading" variant="heading" centered numberOfLines={2}>
                  {title}
                </Text>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={{ paddingBottom: bottomInset + spacing.md }}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    maxHeight: '80%',
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  header: {
    alignItems: 'center',
    gap: spacing.inset,
    padding: spacing.inset,
    paddingTop: spacing.sm,
  },
  handle: {
    width: spacing.xl,
    height: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
});
