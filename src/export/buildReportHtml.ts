import type { LikelyCause } from '@/domain/likelyCause';
import { listPumpNumbers } from '@/domain/pump';
import { splitIntoChunks } from '@/domain/splitIntoChunks';
import type { VisitReport } from '@/domain/visitReport';
import { describeLikelyCause } from '@/utils/describeLikelyCause';
import { FLOW_STATUS_DESCRIPTIONS, FLOW_STATUS_LABELS } from '@/utils/drawLabels';
import { formatLongDate } from '@/utils/formatDates';
import { formatCount } from '@/utils/formatNumbers';

import { html, type Html } from './html';
import { renderDrawTables } from './renderDrawTables';
import { renderChangeTable, renderResultGrids } from './renderResultTables';
import { renderDispensedVolumes, renderSummary } from './renderTotals';
import { REPORT_STYLES } from './reportStyles';

const MAX_BLOCK_CAUSE_COUNT = 6;

/**
 * WebKit, which prints the report on iOS, has no running header: it ignores `@page` margin boxes
 * and prints a fixed element once. Any block can start a page, so each one names the visit.
 */
function renderLabeledBlock(content: Html, visitName: string): Html {
  return html`
    <div class="block">
      <div class="visit-name muted">${visitName}</div>
      ${content}
    </div>
  `;
}

function renderLikelyCauses(causes: LikelyCause[]): Html[] {
  const paragraphs = causes
    .map(describeLikelyCause)
    .map(({ title, message }) => html`<p class="cause"><b>${title}</b><br />${message}</p>`);
  return splitIntoChunks(paragraphs, MAX_BLOCK_CAUSE_COUNT).map(
    (blockParagraphs, blockIndex) =>
      html`${blockIndex === 0 && html`<h2>What to check</h2>`}${blockParagraphs}`,
  );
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
  // The summary and the first grid always share the first page with the header.
  const [firstGrid = null, ...otherGrids] = renderResultGrids(report.latestDraws);
  const blockContents = [
    ...otherGrids,
    ...renderLikelyCauses(report.likelyCauses),
    ...renderChangeTable('Retests', report.retests),
    ...renderChangeTable('Since earlier visits', report.earlierVisitChanges),
    renderDispensedVolumes(report),
    ...renderDrawTables(report.draws),
  ];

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
          html`<div class="block">${firstGrid}</div>`,
          blockContents.map((content) => renderLabeledBlock(content, visitName)),
          renderMethodAndSignature(report, visitName),
        ]}
      </body>
    </html>`.markup;
}
