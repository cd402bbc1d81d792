import { number, object, string } from 'yup';

import { IDLE_TIMER, type TimerState } from '@/domain/timer';
import { MAX_TOTAL_GAL, OFFSETS_GAL } from '@/domain/volume';
import type { TimerStore } from '@/services/types';

/** The subset of AsyncStorage that the store uses. */
export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
};

const TIMER_KEY = 'timer.v1';

const totalSchema = number().min(0).max(MAX_TOTAL_GAL).defined().nullable();
const offsetSchema = number().oneOf(OFFSETS_GAL).required();

const runningSchema = object({
  drawId: string().required(),
  offsetGal: offsetSchema,
  startTotal: totalSchema,
  startedAtMonotonic: number().min(0).required(),
  clockOffsetMs: number().required(),
});

const timedSchema = runningSchema
  .shape({ stoppedAtMonotonic: number().max(Number.MAX_SAFE_INTEGER).required() })
  .test((timer) => timer.stoppedAtMonotonic >= timer.startedAtMonotonic);

const draftSchema = object({
  readingText: string().defined(),
  startTotalText: string().defined(),
  stopTotalText: string().defined(),
  offsetGal: offsetSchema,
  noteText: string().defined(),
});

function createStatusSchema(status: TimerState['status']) {
  return string().oneOf([status]).required();
}

const RESTORABLE_TIMER_SCHEMAS = [
  object({
    status: createStatusSchema('capturingStart'),
    startTotal: totalSchema,
    previousStartTotal: totalSchema.nonNullable().optional(),
  }),
  runningSchema.shape({ status: createStatusSchema('running') }),
  timedSchema.shape({
    status: createStatusSchema('capturingStop'),
    startTotal: totalSchema.required(),
  }),
  timedSchema.shape({
    status: createStatusSchema('stopped'),
    stopTotal: totalSchema,
    draft: draftSchema.defined().nullable(),
  }),
];

function isRestorableTimer(value: unknown): value is TimerState {
  return RESTORABLE_TIMER_SCHEMAS.some((schema) => schema.isValidSync(value, { strict: true }));
}

export function createTimerStore(storage: KeyValueStorage): TimerStore {
  return {
    async loadTimer() {
      try {
        const storedValue: unknown = JSON.parse((await storage.getItem(TIMER_KEY)) ?? 'null');
        return isRestorableTimer(storedValue) ? storedValue : IDLE_TIMER;
      } catch {
        return IDLE_TIMER;
      }
    },

    saveTimer: (timer) => storage.setItem(TIMER_KEY, JSON.stringify(timer)),
  };
}
