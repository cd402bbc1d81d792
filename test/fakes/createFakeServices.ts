import { createTimerStore } from '@/storage/timerStore';

import { createFakeCamera } from './fakeCamera';
import { createFakeClock } from './fakeClock';
import { createMemoryDrawStore } from './memoryDrawStore';
import { createMemoryStorage } from './memoryStorage';
import { interceptWrites } from '../../dev/interceptWrites';
import { observeTimerStore } from '../../dev/observeTimerStore';
import { createScriptedTotalReader } from '../../dev/scriptedTotalReader';

/** Adds `setWriteError`, after which every write throws that error. Null restores the writes. */
function addWriteFault(drawStore) {
  let writeError = null;
  return {
    ...interceptWrites(drawStore, (write) => {
      if (writeError) throw writeError;
      write();
    }),
    setWriteError(error) {
      writeError = error;
    },
  };
}

export function createFakeServices() {
  let idCount = 0;
  const clock = createFakeClock();
  const timerStore = observeTimerStore(createTimerStore(createMemoryStorage()));
  return {
    drawStore: addWriteFault(createMemoryDrawStore()),
    timerStore,
    clock,
    fileSharer: { shareCsv: jest.fn(async () => {}), sharePdf: jest.fn(async () => {}) },
    camera: createFakeCamera(clock),
    totalReader: { read: jest.fn(createScriptedTotalReader(timerStore.getTimer).read) },
    createId: () => `generated-${++idCount}`,
    triggerHapticTick: jest.fn(),
  };
}
