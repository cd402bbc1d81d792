import { readFileSync } from 'node:fs';

import { createSqliteDatabase, openDrawStore } from '../support/sqlite';

// Written by release 1.0.0. Never regenerate it: every later release must open this file.
const FIXTURE_PATH = require.resolve('../fixtures/database-v1.sqlite');

let store;

beforeEach(async () => {
  store = await openDrawStore(await createSqliteDatabase(readFileSync(FIXTURE_PATH)));
});

test('opens the draws', () => {
  expect(store.listDraws()).toEqual([
    {
      id: 'draw-2',
      createdAt: '2027-01-08T15:50:00.000Z',
      siteId: null,
      pumpNumber: '2A',
      grade: 'Other',
      gradeOther: 'Kerosene',
      mode: 'camera',
      offsetGal: 1,
      readingGal: null,
      startTotal: 1234.1,
      stopTotal: 1240.1,
      netGal: 5,
      elapsedMs: 45_000,
      gpm: 6.666666666666667,
      note: null,
    },
    {
      id: 'draw-1',
      createdAt: '2027-01-08T15:41:00.000Z',
      siteId: 'site-1',
      pumpNumber: '4',
      grade: 'Regular',
      gradeOther: null,
      mode: 'manual',
      offsetGal: 0.5,
      readingGal: 4.71,
      startTotal: null,
      stopTotal: null,
      netGal: 4.21,
      elapsedMs: 30_000,
      gpm: 8.42,
      note: 'After filter change',
    },
  ]);
});

test('opens the sites', () => {
  expect(store.listSites()).toEqual([
    { id: 'site-1', name: 'Café Fuel', createdAt: '2027-01-04T14:00:00.000Z' },
  ]);
});

test('opens the settings', () => {
  expect(store.getSettings()).toEqual({
    offsetGal: 1,
    mode: 'camera',
    lastSiteId: 'site-1',
    lastPump: '2A',
    lastGrade: 'Other',
    lastGradeOther: 'Kerosene',
    helpSeen: true,
    limitNoticeSeen: true,
  });
});
