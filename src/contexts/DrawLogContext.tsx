import { createContext, useState, type PropsWithChildren } from 'react';

import { createDraw, findDrawToEvict, type Draw, type DrawDetails } from '@/domain/draw';
import type { Measurement } from '@/domain/measurement';
import { UNASSIGNED_SITE, type Site } from '@/domain/site';

import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';
import { useRequiredContext } from './useRequiredContext';
import { useStoreQuery } from './useStoreQuery';

/** A write that fails throws, for the calling screen to report. */
type DrawLogContextValue = {
  /** Ordered newest first. */
  draws: Draw[];
  /** Ordered by name. */
  sites: Site[];
  /** Whether the draw limit has deleted a draw since launch. */
  hasEvictedDraw: boolean;
  getSiteName: (siteId: string | null) => string;
  saveDraw: (drawId: string, measurement: Measurement, details: DrawDetails) => void;
  updateDraw: (drawId: string, details: DrawDetails) => void;
  deleteDraw: (drawId: string) => void;
  addSite: (name: string) => Site;
  renameSite: (siteId: string, name: string) => void;
  deleteSite: (siteId: string, replacementSiteId: string | null) => void;
};

const DrawLogContext = createContext<DrawLogContextValue | null>(null);

export function DrawLogProvider({ children }: PropsWithChildren) {
  const { drawStore, clock, createId } = useServices();
  const { settings, updateSettings } = useSettings();
  const [draws, reloadDraws] = useStoreQuery(drawStore.listDraws);
  const [sites, reloadSites] = useStoreQuery(drawStore.listSites);
  const [hasEvictedDraw, setHasEvictedDraw] = useState(false);
  const siteNamesById = new Map<string | null, string>(sites.map((site) => [site.id, site.name]));

  const value: DrawLogContextValue = {
    draws,
    sites,
    hasEvictedDraw,
    getSiteName: (siteId) => siteNamesById.get(siteId) ?? UNASSIGNED_SITE.name,

    saveDraw(drawId, measurement, details) {
      drawStore.saveDraw(createDraw(drawId, clock.getWallTimeMs(), measurement, details));
      if (findDrawToEvict(draws)) setHasEvictedDraw(true);
      reloadDraws();
    },

    updateDraw(drawId, details) {
      drawStore.updateDraw(drawId, details);
      reloadDraws();
    },

    deleteDraw(drawId) {
      drawStore.deleteDraw(drawId);
      reloadDraws();
    },

    addSite(name) {
      const createdAt = new Date(clock.getWallTimeMs()).toISOString();
      const site = { id: createId(), name, createdAt };
      drawStore.addSite(site);
      reloadSites();
      return site;
    },

    renameSite(siteId, name) {
      drawStore.renameSite(siteId, name);
      reloadSites();
    },

    deleteSite(siteId, replacementSiteId) {
      drawStore.deleteSite(siteId, replacementSiteId);
      if (settings.lastSiteId === siteId) updateSettings({ lastSiteId: replacementSiteId });
      reloadSites();
      reloadDraws();
    },
  };
  return <DrawLogContext value={value}>{children}</DrawLogContext>;
}

export function useDrawLog(): DrawLogContextValue {
  return useRequiredContext(DrawLogContext, 'DrawLogProvider');
}
