import { useRef, type PropsWithChildren } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

const MAX_INTERVAL_MS = 300;
const MAX_DISTANCE_DP = 48;

type Touch = { target: unknown; pageX: number; pageY: number };

/**
 * Absorbs the second tap of a double tap when the first one put another control under the finger,
 * as Stop does with Discard. Repeated taps on one control pass through.
 */
export function DoubleTapGuard({ children }: PropsWithChildren) {
  const previousTouchRef = useRef<Touch | null>(null);
  const releasedAtMsRef = useRef(-Infinity);

  function shouldAbsorbTouch({ target, nativeEvent }: GestureResponderEvent): boolean {
    const { pageX, pageY, timestamp } = nativeEvent;
    const previousTouch = previousTouchRef.current;
    previousTouchRef.current = { target, pageX, pageY };

    return (
      previousTouch !== null &&
      previousTouch.target !== target &&
      timestamp - releasedAtMsRef.current < MAX_INTERVAL_MS &&
      Math.hypot(pageX - previousTouch.pageX, pageY - previousTouch.pageY) < MAX_DISTANCE_DP
    );
  }

  function recordRelease({ nativeEvent }: GestureResponderEvent) {
    releasedAtMsRef.current = nativeEvent.timestamp;
  }

  return (
    <View
      className="flex-1"
      onStartShouldSetResponderCapture={shouldAbsorbTouch}
      onTouchEnd={recordRelease}
    >
      {children}
    </View>
  );
}
