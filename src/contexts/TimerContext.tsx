import { createContext, useRef, useState, type PropsWithChildren } from 'react';

import {
  acceptClockDrift,
  acceptNegativeClockDrift,
  beginStartCapture,
  cancelStartCapture,
  detectInterruption,
  IDLE_TIMER,
  recordDraft,
  recordTotal,
  startTimer,
  stopTimer,
  type ClockSample,
  type Interruption,
  type ReadingDraft,
  type TimerState,
} from '@/domain/timer';
import type { Clock } from '@/services/types';
import { showToast } from '@/utils/showToast';

import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';
import { useAppStateListener } from './useAppStateListener';
import { useRequiredContext } from './useRequiredContext';

/** The reason why a running draw needs the user's decision before it can be stopped. */
export type TimerPrompt = Interruption | { kind: 'relaunch' };

type TimerContextValue = {
  timer: TimerState;
  prompt: TimerPrompt | null;
  captureStartTotal: () => void;
  cancelCapture: () => void;
  confirmTotal: (total: number) => void;
  startDraw: (touchDownMonotonicMs: number) => void;
  stopDraw: (touchDownMonotonicMs: number) => void;
  resumeDraw: () => void;
  saveDraft: (draft: ReadingDraft) => void;
  resetTimer: () => void;
};

const TimerContext = createContext<TimerContextValue | null>(null);

function sampleClock(clock: Clock): ClockSample {
  return { monotonicMs: clock.getMonotonicMs(), wallTimeMs: clock.getWallTimeMs() };
}

function getLaunchPrompt(timer: TimerState, clock: Clock): TimerPrompt | null {
  if (timer.status !== 'running') return null;
  return detectInterruption(timer, sampleClock(clock)) ?? { kind: 'relaunch' };
}

type Props = PropsWithChildren<{ initialTimer: TimerState }>;

export function TimerProvider({ initialTimer, children }: Props) {
  const { timerStore, clock, createId, triggerHapticTick } = useServices();
  const { offsetGal } = useSettings().settings;
  const [timer, setTimer] = useState(initialTimer);
  const [prompt, setPrompt] = useState(() => getLaunchPrompt(initialTimer, clock));
  // Lets a second event that arrives before the next render see the result of the first.
  const latestTimerRef = useRef(initialTimer);

  /** Applies and persists `transition`. Returns whether it changed the state. */
  function applyTransition(transition: (current: TimerState) => TimerState): boolean {
    const nextTimer = transition(latestTimerRef.current);
    if (nextTimer === latestTimerRef.current) return false;

    latestTimerRef.current = nextTimer;
    setTimer(nextTimer);
    timerStore.saveTimer(nextTimer).catch(() => {
      showToast('error', "Couldn't back up the timer", 'Keep DrawRate open during a draw.');
    });
    return true;
  }

  useAppStateListener((appState) => {
    const clockSample = sampleClock(clock);
    applyTransition((current) => acceptNegativeClockDrift(current, clockSample));

    // Once the new uptime exceeds the old one, a known reboot would be detected as drift.
    if (appState !== 'active' || prompt?.kind === 'reboot') return;
    setPrompt(detectInterruption(latestTimerRef.current, clockSample) ?? prompt);
  });

  function startDraw(touchDownMonotonicMs: number) {
    const clockSample = sampleClock(clock);
    const event = { drawId: createId(), offsetGal, touchDownMonotonicMs, clockSample };
    if (applyTransition((current) => startTimer(current, event))) triggerHapticTick();
  }

  function stopDraw(touchDownMonotonicMs: number) {
    if (prompt) return;
    const hasStopped = applyTransition((current) => stopTimer(current, touchDownMonotonicMs));
    if (hasStopped) triggerHapticTick();
  }

  function resumeDraw() {
    applyTransition((current) => acceptClockDrift(current, sampleClock(clock)));
    setPrompt(null);
  }

  function resetTimer() {
    applyTransition(() => IDLE_TIMER);
    setPrompt(null);
  }

  const value: TimerContextValue = {
    timer,
    prompt,
    captureStartTotal: () => applyTransition(beginStartCapture),
    cancelCapture: () => applyTransition(cancelStartCapture),
    confirmTotal: (total) => applyTransition((current) => recordTotal(current, total)),
    saveDraft: (draft) => applyTransition((current) => recordDraft(current, draft)),
    startDraw,
    stopDraw,
    resumeDraw,
    resetTimer,
  };
  return <TimerContext value={value}>{children}</TimerContext>;
}

export function useTimer(): TimerContextValue {
  return useRequiredContext(TimerContext, 'TimerProvider');
}
