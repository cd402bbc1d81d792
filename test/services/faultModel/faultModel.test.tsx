import { renderHook } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { AppProviders } from '@/contexts/AppProviders';
import { useDrawLog } from '@/contexts/DrawLogContext';
import { loadLaunchState } from '@/contexts/launchState';
import { useSettings } from '@/contexts/SettingsContext';
import { useTimer } from '@/contexts/TimerContext';
import { getElapsedMs } from '@/domain/timer';

import { OPERATIONS } from './operations';
import { createFakeServices } from '../../fakes/createFakeServices';
import { assertProperty } from '../../support/assertProperty';
import { buildDraws } from '../../support/builders';
import { installFakeAppState, runTimers } from '../../support/renderApp';
import { createSqliteDatabase, openDrawStore } from '../../support/sqlite';

/** Two saves from the limit, so that most sequences reach it. */
const INITIAL_DRAWS = buildDraws(98);

const operationNames = fc.oneof(
  { weight: 1, arbitrary: fc.constant('pressMainButton') },
  { weight: 3, arbitrary: fc.constantFrom(...Object.keys(OPERATIONS)) },
);
const operationSequences = fc.array(fc.tuple(operationNames, fc.nat(60_000)), {
  maxLength: 60,
  size: 'max',
});

function summarizeDraws(draws) {
  return draws.map(({ id, createdAt, siteId, elapsedMs, note }) => ({
    id,
    createdAt,
    siteId,
    elapsedMs,
    note,
  }));
}

/** Mounts the app's providers, without screens, on real SQLite. */
async function launchProviders() {
  const sqlite = await createSqliteDatabase();
  const fakeServices = createFakeServices();
  let hook;

  async function relaunchProviders() {
    hook?.unmount();
    installFakeAppState();
    const launchState = await loadLaunchState({
      ...fakeServices,
      drawStore: await openDrawStore(sqlite),
    });
    hook = renderHook(() => ({ ...useTimer(), ...useDrawLog(), ...useSettings() }), {
      wrapper: ({ children }) => <AppProviders {...launchState}>{children}</AppProviders>,
    });
  }

  INITIAL_DRAWS.forEach((await openDrawStore(sqlite)).saveDraw);
  await relaunchProviders();
  return {
    clock: fakeServices.clock,
    createId: fakeServices.createId,
    sqlite,
    relaunchProviders,
    unmount: () => hook.unmount(),
    get state() {
      return hook.result.current;
    },
  };
}

test('no sequence of actions and faults loses or duplicates a draw, or corrupts a time', async () => {
  const property = fc.asyncProperty(operationSequences, async (operations) => {
    const app = await launchProviders();
    const model = {
      draws: summarizeDraws(INITIAL_DRAWS),
      siteIds: [],
      selectedSiteId: null,
      timer: { status: 'idle', elapsedMs: 0 },
      isReadOnly: false,
    };

    for (const [operationName, seed] of operations) {
      await OPERATIONS[operationName](app, model, seed);
      await runTimers();

      const { draws, sites, timer } = app.state;
      const elapsedMs = getElapsedMs(timer, app.clock.getMonotonicMs());
      expect(summarizeDraws(draws)).toEqual(model.draws);
      expect(new Set(sites.map(({ id }) => id))).toEqual(new Set(model.siteIds));
      expect({ status: timer.status, elapsedMs }).toEqual(model.timer);
    }
    app.unmount();
  });

  await assertProperty(property, { numRuns: 50 });
});
