import { act } from '@testing-library/react-native';

import { createDrawDetails } from '@/domain/draw';
import { calculateMeasurement } from '@/domain/measurement';
import { getFinalElapsedMs } from '@/domain/timer';

import { setAppState } from '../../support/renderApp';

// Each operation acts on the app and records the expected effect in `model`. `seed` is an
// arbitrary natural number that picks the operation's target or duration.

const METER_VALUES = { mode: 'manual', readingGal: 4, startTotal: null, stopTotal: null };

function pickItem(items, seed) {
  return items[seed % items.length];
}

/** Runs `write`, which must throw exactly when the disk is read-only. Returns whether it wrote. */
function runWrite(model, write) {
  act(() => {
    if (model.isReadOnly) expect(write).toThrow('readonly');
    else write();
  });
  return !model.isReadOnly;
}

function advanceTime(app, model, durationMs) {
  app.clock.advanceTime(durationMs);
  if (model.timer.status === 'running') model.timer.elapsedMs += durationMs;
}

function discardDraw(app, model) {
  act(() => app.state.resetTimer());
  model.timer = { status: 'idle', elapsedMs: 0 };
}

/** Resumes when prompted. The phone has not slept, so the elapsed time must still be right. */
function resumeDraw(app) {
  if (app.state.prompt) act(() => app.state.resumeDraw());
}

function writeStoppedDraw(app, model) {
  const { timer, selectedTags, saveDraw } = app.state;
  const measurement = calculateMeasurement(METER_VALUES, 0, getFinalElapsedMs(timer)).value;
  if (
    !runWrite(model, () => saveDraw(timer.drawId, measurement, createDrawDetails(selectedTags, '')))
  )
    return false;

  const draw = {
    id: timer.drawId,
    createdAt: new Date(app.clock.getWallTimeMs()).toISOString(),
    siteId: model.selectedSiteId,
    elapsedMs: model.timer.elapsedMs,
    note: null,
  };
  model.draws = [draw, ...model.draws.slice(0, 99)];
  model.draws.sort((left, right) => right.createdAt.localeCompare(left.createdAt));
  model.timer = { status: 'idle', elapsedMs: 0 };
  return true;
}

export const OPERATIONS = {
  advanceTime,
  discardDraw,

  /** Presses Start, Stop or Save, whichever applies. */
  pressMainButton(app, model) {
    if (model.timer.status === 'idle') {
      act(() => app.state.startDraw(app.clock.getMonotonicMs()));
      model.timer.status = 'running';
    } else if (model.timer.status === 'running') {
      advanceTime(app, model, 1000);
      act(() => app.state.stopDraw(app.clock.getMonotonicMs()));
      model.timer.status = 'stopped';
    } else if (writeStoppedDraw(app, model)) {
      act(() => app.state.resetTimer());
    }
  },

  async killApp(app) {
    await app.relaunchProviders();
    resumeDraw(app);
  },

  async killDuringSave(app, model) {
    if (model.timer.status !== 'stopped') return;
    writeStoppedDraw(app, model);
    await app.relaunchProviders();
  },

  changeDeviceTime(app, model, seed) {
    app.clock.shiftWallTime((seed % 2 ? 1000 : -1000) * seed);
  },

  async switchApps(app, model, seed) {
    await setAppState('background');
    advanceTime(app, model, seed);
    await setAppState('active');
    resumeDraw(app);
  },

  async suspendPhone(app, model, seed) {
    await setAppState('background');
    app.clock.shiftWallTime(1000 + seed);
    await (seed % 2 ? app.relaunchProviders() : setAppState('active'));
    if (model.timer.status !== 'running') return;
    expect(app.state.prompt?.kind).toBe('clockDrift');
    discardDraw(app, model);
  },

  toggleReadOnlyDisk(app, model) {
    model.isReadOnly = !model.isReadOnly;
    app.sqlite.run(`PRAGMA query_only = ${model.isReadOnly}`);
  },

  editDraw(app, model, seed) {
    const draw = pickItem(model.draws, seed);
    const siteId = pickItem([null, ...model.siteIds], seed);
    const details = createDrawDetails({ ...app.state.selectedTags, siteId }, `Note ${seed}`);
    if (runWrite(model, () => app.state.updateDraw(draw.id, details))) {
      Object.assign(draw, { siteId, note: `Note ${seed}` });
    }
  },

  deleteDraw(app, model, seed) {
    const draw = pickItem(model.draws.slice(0, 2), seed);
    if (runWrite(model, () => app.state.deleteDraw(draw.id))) {
      model.draws = model.draws.filter(({ id }) => id !== draw.id);
    }
  },

  addAndSelectSite(app, model) {
    runWrite(model, () => {
      const site = app.state.addSite(`Site ${app.createId()}`);
      app.state.updateSettings({ lastSiteId: site.id });
      model.siteIds.push(site.id);
      model.selectedSiteId = site.id;
    });
  },

  renameSite(app, model, seed) {
    const siteId = pickItem(model.siteIds, seed);
    if (siteId) runWrite(model, () => app.state.renameSite(siteId, `Site ${app.createId()}`));
  },

  deleteSite(app, model, seed) {
    const siteId = pickItem(model.siteIds, seed);
    const otherSiteIds = model.siteIds.filter((id) => id !== siteId);
    const replacementSiteId = pickItem([null, ...otherSiteIds], seed);
    if (!siteId || !runWrite(model, () => app.state.deleteSite(siteId, replacementSiteId))) return;

    model.siteIds = otherSiteIds;
    if (model.selectedSiteId === siteId) model.selectedSiteId = replacementSiteId;
    for (const draw of model.draws) if (draw.siteId === siteId) draw.siteId = replacementSiteId;
  },
};
