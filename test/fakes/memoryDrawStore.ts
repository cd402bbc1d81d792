import { MAX_DRAW_COUNT } from '@/domain/draw';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { compareNaturally, getComparisonKey } from '@/domain/text';

export function createMemoryDrawStore() {
  let draws = [];
  let sites = [];
  let settings = DEFAULT_SETTINGS;

  function assertSiteExists(siteId) {
    if (siteId !== null && !sites.some((site) => site.id === siteId)) {
      throw new Error(`No site has siteId "${siteId}"`);
    }
  }

  function assertNameAvailable(name, siteId) {
    const nameKey = getComparisonKey(name);
    if (sites.some((site) => site.id !== siteId && getComparisonKey(site.name) === nameKey)) {
      throw new Error(`Another site has name "${name}"`);
    }
  }

  return {
    listDraws: () => [...draws],
    listSites: () => sites.toSorted((left, right) => compareNaturally(left.name, right.name)),
    getSettings: () => settings,

    saveDraw(draw) {
      if (draws.some(({ id }) => id === draw.id)) return;
      assertSiteExists(draw.siteId);
      draws = [draw, ...draws.slice(0, MAX_DRAW_COUNT - 1)].sort(
        (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
      );
    },

    updateDraw(drawId, details) {
      assertSiteExists(details.siteId);
      draws = draws.map((draw) => (draw.id === drawId ? { ...draw, ...details } : draw));
    },

    deleteDraw(drawId) {
      draws = draws.filter((draw) => draw.id !== drawId);
    },

    addSite(site) {
      assertNameAvailable(site.name, site.id);
      sites = [...sites, site];
    },

    renameSite(siteId, name) {
      assertNameAvailable(name, siteId);
      sites = sites.map((site) => (site.id === siteId ? { ...site, name } : site));
    },

    deleteSite(siteId, replacementSiteId) {
      assertSiteExists(replacementSiteId);
      draws = draws.map((draw) =>
        draw.siteId === siteId ? { ...draw, siteId: replacementSiteId } : draw,
      );
      sites = sites.filter((site) => site.id !== siteId);
      if (settings.lastSiteId === siteId) settings = { ...settings, lastSiteId: null };
    },

    saveSettings(nextSettings) {
      assertSiteExists(nextSettings.lastSiteId);
      settings = nextSettings;
    },
  };
}
