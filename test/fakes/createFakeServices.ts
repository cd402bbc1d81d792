import { createTimerStore } from '@/storage/timerStore';

import { createFakeClock } from './fakeClock';
import { createMemoryDrawStore } from './memoryDrawStore';
import { createMemoryStorage } from './memoryStorage';
import { interceptWrites } from '../../dev/interceptWrites';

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
  return {
    drawStore: addWriteFault(createMemoryDrawStore()),
    timerStore: createTimerStore(createMemoryStorage()),
    clock: createFakeClock(),
    fileSharer: { shareCsv: jest.fn(async () => {}), sharePdf: jest.fn(async () => {}) },
    createId: () => `generated-${++idCount}`,
    triggerHapticTick: jest.fn(),
  };
}
