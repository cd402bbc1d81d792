import { DEFAULT_SETTINGS } from '@/domain/settings';

import { createMemoryDrawStore } from '../fakes/memoryDrawStore';
import { buildDraw, buildDraws, buildSite } from '../support/builders';
import { createSqliteDatabase, openDrawStore } from '../support/sqlite';

const maple = buildSite('Maple St');
const harbor = buildSite('Harbor Rd');

describe.each([
  ['the SQLite store', async () => openDrawStore(await createSqliteDatabase())],
  ['the in-memory store', async () => createMemoryDrawStore()],
])('%s', (_, createStore) => {
  async function createFilledStore({ sites = [], draws = [] }) {
    const store = await createStore();
    sites.forEach((site) => store.addSite(site));
    draws.forEach((draw) => store.saveDraw(draw));
    return store;
  }

  test.each(['manual', 'camera'])('returns every field of a %s draw', async (mode) => {
    const note = `'); DROP TABLE draws; --\n"é" ⛽`;
    const draw = buildDraw({ mode, siteId: maple.id, elapsedMs: 29_873, note });

    const store = await createFilledStore({ sites: [maple], draws: [draw] });

    expect(store.listDraws()).toEqual([draw]);
  });

  test('lists the newest draw first, and the later saved of two equal times', async () => {
    const draws = [5, 9, 5].map((minutesAgo, index) =>
      buildDraw({ id: `saved-${index}`, minutesAgo }),
    );

    const store = await createFilledStore({ draws });

    expect(store.listDraws().map(({ id }) => id)).toEqual(['saved-2', 'saved-0', 'saved-1']);
  });

  test('deletes the oldest draw above the limit', async () => {
    const draws = buildDraws(100);
    const store = await createFilledStore({ draws });
    const newDraw = buildDraw({ minutesAgo: 0 });

    store.saveDraw(newDraw);

    expect(store.listDraws()).toEqual([newDraw, ...draws.slice(0, 99)]);
  });

  test('keeps the saved draw at the limit when the date was set back', async () => {
    const draws = buildDraws(100);
    const store = await createFilledStore({ draws });
    const backdatedDraw = buildDraw({ minutesAgo: 100_000 });

    store.saveDraw(backdatedDraw);

    expect(store.listDraws()).toEqual([...draws.slice(0, 99), backdatedDraw]);
  });

  test('ignores a second save of the same id', async () => {
    const draws = buildDraws(100);
    const store = await createFilledStore({ draws });

    store.saveDraw({ ...draws[0], note: 'Second save' });

    expect(store.listDraws()).toEqual(draws);
  });

  test('rejects a draw of an unknown site', async () => {
    const store = await createStore();

    expect(() => store.saveDraw(buildDraw({ siteId: 'unknown' }))).toThrow();
  });

  test('updates the details of one draw', async () => {
    const draws = buildDraws(2);
    const store = await createFilledStore({ sites: [maple], draws });
    const details = {
      siteId: maple.id,
      pumpNumber: '2A',
      grade: 'Other',
      gradeOther: 'DEF',
      note: 'Retest',
    };

    store.updateDraw(draws[0].id, details);

    expect(store.listDraws()).toEqual([{ ...draws[0], ...details }, draws[1]]);
  });

  test('deletes one draw', async () => {
    const draws = buildDraws(2);
    const store = await createFilledStore({ draws });

    store.deleteDraw(draws[0].id);

    expect(store.listDraws()).toEqual([draws[1]]);
  });

  test('lists sites in natural order', async () => {
    const store = await createFilledStore({
      sites: ['Store 10', 'store 2', 'École'].map(buildSite),
    });

    expect(store.listSites().map(({ name }) => name)).toEqual(['École', 'store 2', 'Store 10']);
  });

  test('rejects a site name that differs only in case', async () => {
    const store = await createFilledStore({ sites: [buildSite('café')] });

    expect(() => store.addSite(buildSite('CAFÉ'))).toThrow();
  });

  test('renames one site', async () => {
    const store = await createFilledStore({ sites: [maple, harbor] });

    store.renameSite(maple.id, 'MAPLE ST');

    expect(store.listSites()).toEqual([harbor, { ...maple, name: 'MAPLE ST' }]);
  });

  test("rejects a rename to another site's name", async () => {
    const store = await createFilledStore({ sites: [maple, harbor] });

    expect(() => store.renameSite(maple.id, 'harbor rd')).toThrow();
  });

  test.each([harbor.id, null])("moves a deleted site's draws to %j", async (replacementSiteId) => {
    const draw = buildDraw({ siteId: maple.id });
    const store = await createFilledStore({ sites: [maple, harbor], draws: [draw] });

    store.deleteSite(maple.id, replacementSiteId);

    expect(store.listSites()).toEqual([harbor]);
    expect(store.listDraws()).toEqual([{ ...draw, siteId: replacementSiteId }]);
  });

  test('clears the selection of a deleted site', async () => {
    const store = await createFilledStore({ sites: [maple] });
    store.saveSettings({ ...DEFAULT_SETTINGS, lastSiteId: maple.id });

    store.deleteSite(maple.id, null);

    expect(store.getSettings().lastSiteId).toBeNull();
  });

  test('starts with the default settings', async () => {
    expect((await createStore()).getSettings()).toEqual(DEFAULT_SETTINGS);
  });

  test('returns the settings saved last', async () => {
    const store = await createStore();
    const settings = {
      ...DEFAULT_SETTINGS,
      offsetGal: 0.5,
      lastGrade: 'Other',
      lastGradeOther: 'DEF',
      helpSeen: true,
    };

    store.saveSettings(DEFAULT_SETTINGS);
    store.saveSettings(settings);

    expect(store.getSettings()).toEqual(settings);
  });
});
