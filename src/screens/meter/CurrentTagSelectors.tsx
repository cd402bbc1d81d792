import { DrawTagSelectors } from '@/components/pickers/DrawTagSelectors';
import { useDrawLog } from '@/contexts/DrawLogContext';

import { useTagSelection } from './useTagSelection';

/** Selects the site, pump and grade of the draw in progress, or of the next draw. */
export function CurrentTagSelectors() {
  const { selectedTags, selectTags } = useTagSelection();
  const { draws, sites, addSite } = useDrawLog();
  return (
    <DrawTagSelectors
      tags={selectedTags}
      sites={sites}
      draws={draws}
      onAddSite={addSite}
      onChange={selectTags}
    />
  );
}
