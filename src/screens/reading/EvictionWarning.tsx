import { Notice } from '@/components/Notice';
import { useDrawLog } from '@/contexts/DrawLogContext';
import { findDrawToEvict } from '@/domain/draw';
import { formatDrawSummary } from '@/utils/drawLabels';

/** At the draw limit, names the draw that Save deletes. */
export function EvictionWarning() {
  const { draws, getSiteName } = useDrawLog();
  const oldestDraw = findDrawToEvict(draws);
  if (!oldestDraw) return null;

  return (
    <Notice
      variant="warning"
      title="Saving deletes your oldest draw"
      message={formatDrawSummary(oldestDraw, getSiteName(oldestDraw.siteId))}
    />
  );
}
