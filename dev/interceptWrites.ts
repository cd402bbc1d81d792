import type { DrawStore } from '@/services/types';

/** Returns a store that passes each write to `runWrite`, which decides whether and how it runs. */
export function interceptWrites(
  store: DrawStore,
  runWrite: (write: () => void) => void,
): DrawStore {
  return {
    ...store,
    saveDraw: (...args) => runWrite(() => store.saveDraw(...args)),
    updateDraw: (...args) => runWrite(() => store.updateDraw(...args)),
    deleteDraw: (...args) => runWrite(() => store.deleteDraw(...args)),
    addSite: (...args) => runWrite(() => store.addSite(...args)),
    renameSite: (...args) => runWrite(() => store.renameSite(...args)),
    deleteSite: (...args) => runWrite(() => store.deleteSite(...args)),
    saveSettings: (...args) => runWrite(() => store.saveSettings(...args)),
  };
}
