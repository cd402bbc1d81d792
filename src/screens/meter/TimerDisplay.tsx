import { ElapsedDisplay } from '@/components/ElapsedDisplay';
import type { TimerState } from '@/domain/timer';
import { useElapsedMs } from '@/hooks/useElapsedMs';

type Props = { timer: TimerState; maxFontSize: number };

/** The only component that re-renders on a timer tick. */
export function TimerDisplay({ timer, maxFontSize }: Props) {
  return <ElapsedDisplay elapsedMs={useElapsedMs(timer)} maxFontSize={maxFontSize} />;
}
