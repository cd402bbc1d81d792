import * as fc from 'fast-check';

import {
  acceptClockDrift,
  beginStartCapture,
  detectInterruption,
  getElapsedMs,
  IDLE_TIMER,
  recordTotal,
  startTimer,
  stopTimer,
} from '@/domain/timer';

import { assertProperty } from '../support/assertProperty';

const CLOCK_OFFSET_MS = 1_800_000_000_000;

function sampleClock(monotonicMs, driftMs = 0) {
  return { monotonicMs, wallTimeMs: monotonicMs + CLOCK_OFFSET_MS + driftMs };
}

function startTimerAt(timer, monotonicMs) {
  const clockSample = sampleClock(monotonicMs);
  return startTimer(timer, {
    drawId: 'draw-1',
    offsetGal: 0,
    touchDownMonotonicMs: monotonicMs,
    clockSample,
  });
}

const runningTimer = startTimerAt(IDLE_TIMER, 5000);

test.each([
  [5299, 'running'],
  [5300, 'stopped'],
])('after Start at 5000 ms and Stop at %d ms, the timer is %s', (stopMs, expectedStatus) => {
  expect(stopTimer(runningTimer, stopMs).status).toBe(expectedStatus);
});

test('a Camera draw cannot start before its start total is recorded', () => {
  const capturingTimer = beginStartCapture(IDLE_TIMER);
  expect(startTimerAt(capturingTimer, 5000)).toBe(capturingTimer);
});

test('a Camera draw from a start total of 0 waits for its stop total', () => {
  const timer = startTimerAt(recordTotal(beginStartCapture(IDLE_TIMER), 0), 5000);
  expect(stopTimer(timer, 35_000).status).toBe('capturingStop');
});

test.each([
  [-3_600_000, null],
  [250, null],
  [251, { kind: 'clockDrift', driftMs: 251 }],
])('a clock drift of %d ms is detected as %j', (driftMs, expectedInterruption) => {
  expect(detectInterruption(runningTimer, sampleClock(9000, driftMs))).toEqual(
    expectedInterruption,
  );
});

test('an uptime below the start time is detected as a reboot', () => {
  expect(detectInterruption(runningTimer, sampleClock(4999))).toEqual({ kind: 'reboot' });
});

test('an accepted drift is not detected again', () => {
  const timer = acceptClockDrift(runningTimer, sampleClock(9000, 20_000));
  expect(detectInterruption(timer, sampleClock(12_000, 20_000))).toBeNull();
});

describe('any sequence of events', () => {
  const TRANSITIONS = {
    beginStartCapture,
    recordTotal: (timer) => recordTotal(timer, 12.5),
    start: startTimerAt,
    stop: stopTimer,
    acceptClockDrift: (timer, nowMs) => acceptClockDrift(timer, sampleClock(nowMs, 7000)),
  };
  const eventSequences = fc.array(
    fc.record({ name: fc.constantFrom(...Object.keys(TRANSITIONS)), delayMs: fc.nat(2000) }),
    { maxLength: 30, size: 'max' },
  );

  /** Returns one entry for each change of status. */
  function applyEvents(events) {
    const history = [];
    let timer = IDLE_TIMER;
    let nowMs = 0;
    for (const { name, delayMs } of events) {
      nowMs += delayMs;
      const nextTimer = TRANSITIONS[name](Object.freeze(timer), nowMs);
      if (nextTimer.status !== timer.status)
        history.push({ name, nowMs, status: nextTimer.status });
      timer = nextTimer;
    }
    return { history, timer };
  }

  test('follows the Manual or the Camera order of statuses', () => {
    const validPaths = ['running stopped', 'capturingStart running capturingStop stopped'];
    assertProperty(
      fc.property(eventSequences, (events) => {
        const path = applyEvents(events)
          .history.map(({ status }) => status)
          .join(' ');
        expect(validPaths.map((validPath) => validPath.slice(0, path.length))).toContain(path);
      }),
    );
  });

  test('fixes the elapsed time at Stop', () => {
    assertProperty(
      fc.property(eventSequences, (events) => {
        const { history, timer } = applyEvents(events);
        const [start, stop] = history.filter(({ name }) => name === 'start' || name === 'stop');
        fc.pre(stop !== undefined);
        expect(getElapsedMs(timer, 1e9)).toBe(stop.nowMs - start.nowMs);
      }),
    );
  });
});
