import AsyncStorage from '@react-native-async-storage/async-storage';
import { drizzle } from 'drizzle-orm/expo-sqlite';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import { openSqliteDrawStore } from '@/db/sqliteDrawStore';
import { createTotalReader } from '@/reader/createTotalReader';
import { createTimerStore } from '@/storage/timerStore';

import { createDeviceCamera } from './camera/createDeviceCamera';
import { deviceClock } from './deviceClock';
import { createDeviceFileSharer } from './deviceFileSharer';
import type { Services } from './types';

const DATABASE_NAME = 'drawrate.db';

// Opened once per process. On Android, a second handle shares the native connection, which closes
// when the first handle is garbage-collected. Retry and an activity restart would both open one.
let database: SQLiteDatabase | undefined;

function triggerHapticTick(): void {
  // Heavy is perceptible through a glove. A phone without haptics still has the visible feedback.
  impactAsync(ImpactFeedbackStyle.Heavy).catch(() => {});
}

export async function createDeviceServices(): Promise<Services> {
  database ??= openDatabaseSync(DATABASE_NAME);
  return {
    drawStore: await openSqliteDrawStore(drizzle(database)),
    timerStore: createTimerStore(AsyncStorage),
    clock: deviceClock,
    fileSharer: createDeviceFileSharer(),
    camera: createDeviceCamera(),
    totalReader: createTotalReader(),
    createId: randomUUID,
    triggerHapticTick,
  };
}
