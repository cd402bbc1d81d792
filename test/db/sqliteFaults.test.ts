import { DEFAULT_SETTINGS } from '@/domain/settings';

import { buildDraw, buildDraws, buildSite } from '../support/builders';
import { createSqliteDatabase, openDrawStore } from '../support/sqlite';

let sqlite;
let store;

beforeEach(async () => {
  sqlite = await createSqliteDatabase();
  store = await openDrawStore(sqlite);
});

function failDeletesFrom(tableName) {
  sqlite.run(
    `CREATE TRIGGER fail BEFORE DELETE ON ${tableName} BEGIN SELECT RAISE(ABORT, 'I/O error'); END`,
  );
}

test('rolls back the new draw when deleting the oldest one fails', () => {
  const draws = buildDraws(100);
  draws.forEach((draw) => store.saveDraw(draw));
  failDeletesFrom('draws');

  expect(() => store.saveDraw(buildDraw({ minutesAgo: 0 }))).toThrow('I/O error');
  expect(store.listDraws()).toEqual(draws);
});

test('rolls back the moved draws when deleting their site fails', () => {
  const site = buildSite('Maple St');
  const draw = buildDraw({ siteId: site.id });
  store.addSite(site);
  store.saveDraw(draw);
  failDeletesFrom('sites');

  expect(() => store.deleteSite(site.id, null)).toThrow('I/O error');
  expect(store.listDraws()).toEqual([draw]);
});

test.each([
  'offset_gal = 0.7',
  "offset_gal = 'half'",
  "mode = 'automatic'",
  "last_pump = '  '",
  "last_grade = 'Jet A'",
  "last_grade = 'Other'",
])('falls back to the default settings when %s', (assignment) => {
  store.saveSettings({ ...DEFAULT_SETTINGS, lastPump: '7' });
  sqlite.run(`UPDATE settings SET ${assignment}`);

  expect(store.getSettings()).toEqual(DEFAULT_SETTINGS);
});
