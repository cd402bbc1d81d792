import { getFuelName } from '@/domain/grade';
import type { LikelyCause } from '@/domain/likelyCause';
import { listPumpNumbers } from '@/domain/pump';
import type { FuelVolume, VisitReport } from '@/domain/visitReport';
import { describeLikelyCause } from '@/utils/describeLikelyCause';
import { FLOW_STATUS_DESCRIPTIONS, FLOW_STATUS_LABELS } from '@/utils/drawLabels';
import { formatLongDate } from '@/utils/formatDates';
import { formatCount, formatGallons } from '@/utils/formatNumbers';

import { html, type Html } from './html';
import { renderDrawTables } from './renderDrawTables';
import { renderChangeTable, renderResultGrids } from './renderResultTables';
import { REPORT_STYLES } from './reportStyles';

function renderTile(value: string | number, label: string, className = ''): Html {
  return html`<div class="tile ${className}"><b>${value}</b> ${label}</div>`;
}

function renderSummary({ draws, statusCounts, unratedCount }: VisitReport): Html {
  const isUnassigned = draws.some((draw) => draw.siteId === null);
  const hasOverLimit = statusCounts.some(
    ({ status, count }) => status === 'overLimit' && count > 0,
  );
  const overLimitNote = html`<p>
    <b>${FLOW_STATUS_LABELS.overLimit}:</b> ${FLOW_STATUS_DESCRIPTIONS.overLimit}
  </p>`;
  const statusTiles = statusCounts.map(({ status, count }) =>
    renderTile(count, FLOW_STATUS_LABELS[status], count > 0 ? status : 'muted'),
  );
  return html`
    <div class="block">
      <h2>Summary</h2>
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

function renderLikelyCauses(causes: LikelyCause[]): Html[] {
  return causes.map(describeLikelyCause).map(
    ({ title, message }, causeIndex) => html`
      <div class="block">
        ${causeIndex === 0 && html`<h2>What to check</h2>`}
        <p class="cause"><b>${title}</b><br />${message}</p>
      </div>
    `,
  );
}

function renderDispensedVolumes(volumes: FuelVolume[]): Html {
  const tiles = volumes.map(({ fuel, volumeGal }) =>
    renderTile(`${formatGallons(volumeGal)} gal`, getFuelName(fuel)),
  );
  return html`
    <div class="block">
      <h2>Fuel dispensed</h2>
      <p class="muted">The total of the draws in this report, start offsets included.</p>
      <div class="row">${tiles}</div>
    </div>
  `;
}

/** One block, so that the signature never stands alone on a page. */
function renderMethodAndSignature({ statusCounts }: VisitReport, visitName: string): Html {
  const definitions = statusCounts.map(
    ({ status }) =>
      html`<b>${FLOW_STATUS_LABELS[status]}:</b> ${FLOW_STATUS_DESCRIPTIONS[status]}<br />`,
  );
  return html`
    <div class="block">
      <h2>Method</h2>
      <p>
        A draw is one timed delivery of fuel. The technician started DrawRate’s timer as the
        dispenser passed the start offset, and read the gallons on its display at the stop. The flow
        rate is the net gallons divided by the elapsed seconds, times 60. Timing is by hand, so a
        result near a limit should be repeated. Volumes come from the dispenser’s own meter: this is
        not a test of its calibration.
      </p>
      <p>${definitions} Only Regular, Midgrade and Premium are rated.</p>
      <h2>Sign-off</h2>
      <p class="muted">${visitName}</p>
      <div class="row">
        <div class="signature">Technician’s name</div>
        <div class="signature">Signature</div>
        <div class="signature">Date</div>
      </div>
    </div>
  `;
}

/** Builds a self-contained document for US Letter paper. It loads no resource and has no script. */
export function buildReportHtml(report: VisitReport, siteName: string, dayMs: number): string {
  const date = formatLongDate(dayMs);
  const visitName = `${siteName} · ${date}`;
  const pumpCount = listPumpNumbers(report.draws).length;
  const scope = `${formatCount(report.draws.length, 'draw')} at ${formatCount(pumpCount, 'pump')}`;

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Flow rate report · ${visitName}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        <header>
          <div class="muted overline">Dispenser flow rate report</div>
          <h1>${siteName}</h1>
          <div><b>${date}</b> · ${scope}</div>
        </header>
        ${[
          renderSummary(report),
          renderResultGrids(report.latestDraws),
          renderLikelyCauses(report.likelyCauses),
          renderChangeTable('Retests', report.retests),
          renderChangeTable('Since earlier visits', report.earlierVisitChanges),
          renderDispensedVolumes(report.dispensedVolumes),
          renderDrawTables(report.draws),
          renderMethodAndSignature(report, visitName),
        ]}
      </body>
    </html>`.markup;
}
