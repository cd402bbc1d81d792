import { getFuelName } from '@/domain/grade';
import type { VisitReport } from '@/domain/visitReport';
import { FLOW_STATUS_DESCRIPTIONS, FLOW_STATUS_LABELS } from '@/utils/drawLabels';
import { formatGallons } from '@/utils/formatNumbers';
import { INCOMPLETE_VISIT_WARNING, INCOMPLETE_VOLUME_WARNING } from '@/utils/incompleteVisitLabels';

import { html, type Html } from './html';

function renderTile(value: string | number, label: string, className = ''): Html {
  return html`<div class="tile ${className}"><b>${value}</b> ${label}</div>`;
}

export function renderSummary(report: VisitReport): Html {
  const { draws, statusCounts, unratedCount, isPossiblyIncomplete } = report;
  const isUnassigned = draws.some((draw) => draw.siteId === null);
  const hasOverLimit = statusCounts.some(
    ({ status, count }) => status === 'overLimit' && count > 0,
  );
  const overLimitNote = html`<p>
    <b>${FLOW_STATUS_LABELS.overLimit}:</b> ${FLOW_STATUS_DESCRIPTIONS.overLimit}
  </p>`;
  const incompleteWarning = html`<p class="warning">
    <b>${INCOMPLETE_VISIT_WARNING.title}</b><br />${INCOMPLETE_VISIT_WARNING.message}
  </p>`;
  const statusTiles = statusCounts.map(({ status, count }) =>
    renderTile(count, FLOW_STATUS_LABELS[status], count > 0 ? status : 'muted'),
  );
  return html`
    <div class="block">
      <h2>Summary</h2>
      ${isPossiblyIncomplete && incompleteWarning}
      <p class="muted">
        Each pump and grade counts once, by its latest draw.
        ${isUnassigned && 'These draws have no site, and may come from different stations.'}
      </p>
      <div class="row summary">
        ${statusTiles} ${unratedCount > 0 && renderTile(unratedCount, 'Other fuels, not rated')}
      </div>
      ${hasOverLimit && overLimitNote}
    </div>
  `;
}

export function renderDispensedVolumes({
  dispensedVolumes,
  isPossiblyIncomplete,
}: VisitReport): Html {
  const tiles = dispensedVolumes.map(({ fuel, volumeGal }) =>
    renderTile(`${formatGallons(volumeGal)} gal`, getFuelName(fuel)),
  );
  return html`
    <h2>Fuel dispensed</h2>
    <p class="muted">The total of the draws in this report, start offsets included.</p>
    ${isPossiblyIncomplete && html`<p class="warning">${INCOMPLETE_VOLUME_WARNING}</p>`}
    <div class="row">${tiles}</div>
  `;
}
