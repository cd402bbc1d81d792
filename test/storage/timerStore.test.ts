import { createTimerStore } from '@/storage/timerStore';

import { createMemoryStorage } from '../fakes/memoryStorage';

const runningTimer = {
  status: 'running',
  drawId: 'draw-1',
  offsetGal: 0.5,
  startTotal: null,
  startedAtMonotonic: 5000.25,
  clockOffsetMs: 1_800_000_000_000,
};
const stoppedTimer = {
  ...runningTimer,
  status: 'stopped',
  stoppedAtMonotonic: 35_000,
  stopTotal: null,
  draft: null,
};

function loadStoredText(text) {
  return createTimerStore({ getItem: async () => text }).loadTimer();
}

test.each([
  runningTimer,
  { ...runningTimer, status: 'capturingStop', startTotal: 0, stoppedAtMonotonic: 35_000 },
  stoppedTimer,
])('restores a $status timer', async (timer) => {
  const store = createTimerStore(createMemoryStorage());

  await store.saveTimer(timer);

  expect(await store.loadTimer()).toEqual(timer);
});

test.each([null, '', '{"status":"runn', '[]', '7', '{"status":"paused"}'])(
  'loads the stored text %j as idle',
  async (text) => {
    expect(await loadStoredText(text)).toEqual({ status: 'idle' });
  },
);

test.each([
  { startedAtMonotonic: '5000' },
  { startedAtMonotonic: null },
  { stoppedAtMonotonic: 4000 },
  { offsetGal: 2 },
  { drawId: undefined },
  { draft: { readingText: 4 } },
])('loads a stopped timer with %j as idle', async (corruptFields) => {
  const text = JSON.stringify({ ...stoppedTimer, ...corruptFields });

  expect(await loadStoredText(text)).toEqual({ status: 'idle' });
});

test('loads idle when the read fails', async () => {
  const store = createTimerStore({ getItem: () => Promise.reject(new Error('I/O error')) });

  expect(await store.loadTimer()).toEqual({ status: 'idle' });
});
