import Trash from 'lucide-react-native/icons/trash-2';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/AppText';
import { DrawRow } from '@/components/DrawRow';
import type { Draw } from '@/domain/draw';
import { colors, MAX_DISPLAY_FONT_SCALE } from '@/theme';
import { formatTime } from '@/utils/formatDates';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

type Props = {
  draw: Draw;
  siteName: string;
  /** True while the confirmation is open. The row closes when it becomes false. */
  isDeletePending: boolean;
  onOpen: (drawId: string) => void;
  onRequestDelete: (draw: Draw) => void;
};

export const SwipeableDrawRow = memo(function SwipeableDrawRow({
  draw,
  siteName,
  isDeletePending,
  onOpen,
  onRequestDelete,
}: Props) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  // A new callback identity would rebuild the pan gesture during the swipe.
  const handleDragStart = useCallback(() => setIsSwiped(true), []);
  const handleClose = useCallback(() => setIsSwiped(false), []);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isDeletePending ? () => swipeable?.close() : undefined;
  }, [isDeletePending]);

  function requestDelete() {
    Keyboard.dismiss();
    onRequestDelete(draw);
  }

  // The container always renders, because its width sets the swipe distance.
  function renderDeleteAction() {
    return (
      <View className="w-24 pl-2">
        {isSwiped && (
          <Pressable
            role="button"
            className="grow items-center justify-center rounded-xl bg-red active:opacity-70"
            onPress={requestDelete}
          >
            <Trash size={22} color={colors.onAccent} />
            <AppText
              variant="captionStrong"
              color="onAccent"
              maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            >
              Delete
            </AppText>
          </Pressable>
        )}
      </View>
    );
  }

  return (
    <View className="pb-2">
      <ReanimatedSwipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={handleDragStart}
        onSwipeableClose={handleClose}
      >
        <DrawRow
          draw={draw}
          siteName={siteName}
          timeLabel={formatTime(draw.createdAt)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={requestDelete}
          onPress={() => !isSwiped && onOpen(draw.id)}
        />
      </ReanimatedSwipeable>
    </View>
  );
});
