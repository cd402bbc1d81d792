import type { Draw } from '@/domain/draw';
import type { FlowChange } from '@/domain/flowChange';
import { getFlowStatus } from '@/domain/flowRate';
import { getFuelName, listDistinctFuels } from '@/domain/grade';
import { buildResultGrid } from '@/domain/resultGrid';
import { splitIntoChunks } from '@/domain/splitIntoChunks';
import { FLOW_STATUS_LABELS } from '@/utils/drawLabels';
import { formatFlowDelta } from '@/utils/flowChangeLabels';
import { formatTime, formatTimeOrDate } from '@/utils/formatDates';
import { formatGpm } from '@/utils/formatNumbers';

import { html, type Html } from './html';
import { renderTable, type Column } from './renderTable';

const MAX_GRID_FUEL_COUNT = 6;

const PUMP_COLUMN: Column = { label: 'Pump', widthPercent: 13 };

const CHANGE_COLUMNS: Column[] = [
  PUMP_COLUMN,
  { label: 'Grade' },
  { label: 'Tested', widthPercent: 23 },
  { label: 'Before (GPM)', widthPercent: 15, className: 'result' },
  { label: 'After (GPM)', widthPercent: 15, className: 'result' },
  { label: 'Change', widthPercent: 17, className: 'number' },
];

/** Slow and Over limit are written out, so that they survive a black-and-white copy. */
export function renderResultCell(draw: Draw | null): Html {
  if (!draw) return html`<td class="result muted">–</td>`;

  const status = getFlowStatus(draw);
  const label =
    status && status !== 'inRange' && html`<small>${FLOW_STATUS_LABELS[status]}</small>`;
  return html`<td class="result ${status}"><b>${formatGpm(draw.gpm)}</b> ${label}</td>`;
}

export function renderResultGrids(latestDraws: Draw[]): Html[] {
  const heading = html`
    <h2>Results</h2>
    <p class="muted">
      The latest flow rate of each pump and grade, in gallons per minute (GPM). A dash means not
      tested.
    </p>
  `;
  return splitIntoChunks(listDistinctFuels(latestDraws), MAX_GRID_FUEL_COUNT).flatMap(
    (fuels, gridIndex) =>
      renderTable({
        heading: gridIndex === 0 && heading,
        columns: [
          PUMP_COLUMN,
          ...fuels.map((fuel): Column => ({ label: getFuelName(fuel), className: 'result' })),
        ],
        rows: buildResultGrid(fuels, latestDraws).rows.map(
          ({ pumpNumber, cells }) => html`
            <tr>
              <th scope="row">${pumpNumber}</th>
              ${cells.map((cell) => renderResultCell(cell.draw))}
            </tr>
          `,
        ),
      }),
  );
}

function renderChangeRow(change: FlowChange): Html {
  const { draw, previousDraw } = change;
  const previousTime = formatTimeOrDate(previousDraw.createdAt, Date.parse(draw.createdAt));
  return html`
    <tr>
      <th scope="row">${draw.pumpNumber}</th>
      <td>${getFuelName(draw)}</td>
      <td>${previousTime}, then ${formatTime(draw.createdAt)}</td>
      ${[previousDraw, draw].map(renderResultCell)}
      <td class="number"><b>${formatFlowDelta(change)}</b></td>
    </tr>
  `;
}

export function renderChangeTable(title: string, changes: FlowChange[]): Html[] {
  return renderTable({
    heading: html`<h2>${title}</h2>`,
    columns: CHANGE_COLUMNS,
    rows: changes.map(renderChangeRow),
  });
}
