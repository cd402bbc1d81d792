import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useDrawLog } from '@/contexts/DrawLogContext';
import type { Draw } from '@/domain/draw';
import { formatDrawSummary } from '@/utils/drawLabels';
import { useWriteAttempt } from '@/utils/useWriteAttempt';

type Props = { draw: Draw; onCancel: () => void; onDeleted: () => void };

export function DeleteDrawSheet({ draw, onCancel, onDeleted }: Props) {
  const { deleteDraw, getSiteName } = useDrawLog();
  const { attemptWrite, errorMessage } = useWriteAttempt({
    success: 'Draw deleted',
    failure: "Couldn't delete draw",
  });

  function handleConfirm() {
    if (attemptWrite(() => deleteDraw(draw.id))) onDeleted();
  }

  return (
    <ConfirmSheet
      title="Delete this draw?"
      message={`${formatDrawSummary(draw, getSiteName(draw.siteId))}. This can't be undone.`}
      errorMessage={errorMessage}
      confirmLabel="Delete draw"
      onCancel={onCancel}
      onConfirm={handleConfirm}
    />
  );
}
