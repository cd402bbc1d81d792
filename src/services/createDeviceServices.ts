import AsyncStorage from '@react-native-async-storage/async-storage';
import { drizzle } from 'drizzle-orm/expo-sqlite';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { openDatabaseSync } from 'expo-sqlite';

import { openSqliteDrawStore } from '@/db/sqliteDrawStore';
import { createTotalReader } from '@/reader/createTotalReader';
import { createTimerStore } from '@/storage/timerStore';

import { createDeviceCamera } from './camera/createDeviceCamera';
import { deviceClock } from './deviceClock';
import { createDeviceFileSharer } from './deviceFileSharer';
import type { Services } from './types';

const DATABASE_NAME = 'drawrate.db';

function triggerHapticTick(): void {
  // Heavy is perceptible through a glove. A phone without haptics still has the visible feedback.
  impactAsync(ImpactFeedbackStyle.Heavy).catch(() => {});
}

export async function createDeviceServices(): Promise<Services> {
  return {
    drawStore: await openSqliteDrawStore(drizzle(openDatabaseSync(DATABASE_NAME))),
    timerStore: createTimerStore(AsyncStorage),
    clock: deviceClock,
    fileSharer: createDeviceFileSharer(),
    camera: createDeviceCamera(),
    totalReader: createTotalReader(),
    createId: randomUUID,
    triggerHapticTick,
  };
}
