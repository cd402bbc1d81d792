import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useTimer } from '@/contexts/TimerContext';
import { useExitConfirmation } from '@/hooks/useExitConfirmation';

type Props = {
  /** The timer status that the screen handles. In any other status, the screen is free to close. */
  status: 'capturingStop' | 'stopped';
};

/** Asks before the user leaves a screen that holds a timed, unsaved draw. */
export function DiscardDrawGuard({ status }: Props) {
  const { timer, resetTimer } = useTimer();
  const { isPending, cancelExit } = useExitConfirmation(timer.status === status);
  if (!isPending || timer.status !== status) return null;

  return (
    <ConfirmSheet
      title="Discard this draw?"
      message="It hasn't been saved, so you would have to time it again."
      cancelLabel="Keep draw"
      confirmLabel="Discard draw"
      onCancel={cancelExit}
      onConfirm={resetTimer}
    />
  );
}
