import { impactAsync } from 'expo-haptics';
import { openDatabaseSync } from 'expo-sqlite';

import { createDeviceServices } from '@/services/createDeviceServices';

import { enterReading, getDrawRowLabels, pressButton } from '../support/actions';
import { launchApp, relaunchApp } from '../support/renderApp';
import { createSqliteDatabase } from '../support/sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

/** Implements, on sql.js, the part of expo-sqlite that Drizzle's Expo driver calls. */
function createExpoConnection(sqlite) {
  return {
    prepareSync(query) {
      function executeQuery(parameters) {
        const rows = sqlite.exec(query, parameters)[0]?.values ?? [];
        return { getAllSync: () => rows };
      }
      return { executeSync: executeQuery, executeForRawResultSync: executeQuery };
    },
  };
}

beforeAll(async () => {
  openDatabaseSync.mockReturnValue(createExpoConnection(await createSqliteDatabase()));
  impactAsync.mockResolvedValue();
});

test('creating the services again reuses the database connection', async () => {
  await createDeviceServices();
  openDatabaseSync.mockClear();

  await createDeviceServices();

  expect(openDatabaseSync).not.toHaveBeenCalled();
});

test('the device services keep a draw across a restart', async () => {
  await launchApp(createDeviceServices);
  const getUptimeMs = jest.spyOn(performance, 'now').mockReturnValue(5000);

  await pressButton('Start');
  getUptimeMs.mockReturnValue(35_000);
  await pressButton('Stop');
  await enterReading('4.2');
  await pressButton('Save');
  await relaunchApp(await createDeviceServices());

  expect(getDrawRowLabels()).toEqual([expect.stringContaining('8.40 GPM')]);
});
