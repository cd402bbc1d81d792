import X from 'lucide-react-native/icons/x';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_DISPLAY_FONT_SCALE } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { KeyboardAvoidingContainer } from './KeyboardAvoidingContainer';

const SLIDE_DISTANCE_DP = 48;

const styles = StyleSheet.create({ panel: { flexShrink: 1 } });

function ignoreBackButton() {}

type Props = PropsWithChildren<{
  title: string;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
  /** Omitted when the user must choose one of the sheet's actions. */
  onClose?: () => void;
}>;

/**
 * Open while mounted. iOS drops a modal that is presented while another one is closing, so a flow
 * of several steps keeps one sheet mounted and changes its props. Toasts render below a modal, so
 * a sheet shows its errors inline.
 */
export function BottomSheet({ title, footer, onClose, children }: Props) {
  const insets = useSafeAreaInsets();
  const translateY = useSharedValue(SLIDE_DISTANCE_DP);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  useEffect(() => translateY.set(withTiming(0, { duration: 160 })), [translateY]);

  function handleBackdropPress() {
    // A tap that is meant to close the keyboard must not drop the typed text.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose?.();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose ?? ignoreBackButton}
    >
      <View className="flex-1 bg-glass/75">
        <KeyboardAvoidingContainer>
          <Pressable
            aria-hidden
            tabIndex={-1}
            className="grow"
            style={{ minHeight: insets.top + 16 }}
            onPress={handleBackdropPress}
          />
          <Animated.View style={[styles.panel, slideStyle]}>
            <View
              className="shrink rounded-t-3xl border border-b-0 border-controlBorder bg-card"
              style={{ paddingBottom: insets.bottom }}
              // A flattened view would not receive VoiceOver's escape gesture.
              collapsable={false}
              onAccessibilityEscape={onClose}
            >
              <View className="z-10 -mb-1.5 mt-2 min-h-touch flex-row items-center pl-4 pr-1.5">
                <AppText
                  role="heading"
                  variant="title"
                  numberOfLines={2}
                  maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
                  className="flex-1"
                >
                  {title}
                </AppText>
                {onClose && <IconButton label="Dismiss" icon={X} color="muted" onPress={onClose} />}
              </View>
              {children}
              {footer && <View className="gap-2 px-4 pb-3 pt-1">{footer}</View>}
            </View>
          </Animated.View>
        </KeyboardAvoidingContainer>
      </View>
    </Modal>
  );
}
