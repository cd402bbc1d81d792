import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

type Props = PropsWithChildren<{
  label: string;
  className?: string;
  isDisabled?: boolean;
  onPress: (event: GestureResponderEvent) => void;
}>;

/** A button that shrinks and dims while pressed. `withTiming` honors reduced motion by default. */
export function ScalingPressable({ label, className, isDisabled, onPress, children }: Props) {
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - (1 - PRESSED_OPACITY) * pressProgress.get(),
    transform: [{ scale: 1 - (1 - PRESSED_SCALE) * pressProgress.get() }],
  }));

  return (
    <Pressable
      role="button"
      aria-label={label}
      className={className}
      disabled={isDisabled}
      onPress={onPress}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: 60 }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: 120 }))}
    >
      <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
    </Pressable>
  );
}
