import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { ScrollContent } from '@/components/ScrollContent';
import { MAX_DRAW_COUNT } from '@/domain/draw';

type Props = { onClose: () => void };

export function DrawLimitSheet({ onClose }: Props) {
  return (
    <BottomSheet
      title="Oldest draw deleted"
      onClose={onClose}
      footer={<ActionButton label="Got it" onPress={onClose} />}
    >
      <ScrollContent>
        <AppText color="muted">
          DrawRate keeps your latest {MAX_DRAW_COUNT} draws. At that limit, saving a new draw
          deletes the oldest one. Export the draws you need to keep from Saved Draws.
        </AppText>
      </ScrollContent>
    </BottomSheet>
  );
}
