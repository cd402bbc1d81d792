import type { Draw } from '@/domain/draw';
import { getFuelName } from '@/domain/grade';
import { listPumpNumbers } from '@/domain/pump';
import { formatTime } from '@/utils/formatDates';
import { formatGallons, formatSeconds } from '@/utils/formatNumbers';

import { html, type Html } from './html';
import { renderResultCell } from './renderResultTables';
import { renderTable, type Column } from './renderTable';

const MEASUREMENT_COLUMNS: Column[] = [
  { label: 'Time', widthPercent: 11 },
  { label: 'Reading (gal)', widthPercent: 17, className: 'number' },
  { label: '− Offset (gal)', widthPercent: 12, className: 'number' },
  { label: '= Net (gal)', widthPercent: 11, className: 'number' },
  { label: '÷ Elapsed (s)', widthPercent: 13, className: 'number' },
  { label: '× 60 = GPM', widthPercent: 15, className: 'result' },
];

function renderReading(draw: Draw): Html {
  if (draw.mode === 'manual') return html`${formatGallons(draw.readingGal)}`;
  return html`
    <div><small class="muted">stop</small> ${formatGallons(draw.stopTotal)}</div>
    <div><small class="muted">− start</small> ${formatGallons(draw.startTotal)}</div>
  `;
}

function renderNoteRow(note: string): Html {
  return html`
    <tr class="note">
      <td colspan="${MEASUREMENT_COLUMNS.length + 1}">Note: <span>${note}</span></td>
    </tr>
  `;
}

function renderDrawRows(draw: Draw): Html {
  return html`
    <tr>
      <td>${getFuelName(draw)}</td>
      <td>${formatTime(draw.createdAt)}</td>
      <td class="number">${renderReading(draw)}</td>
      <td class="number">${formatGallons(draw.offsetGal)}</td>
      <td class="number">${formatGallons(draw.netGal)}</td>
      <td class="number">${formatSeconds(draw.elapsedMs)}</td>
      ${renderResultCell(draw)}
    </tr>
    ${draw.note !== null && renderNoteRow(draw.note)}
  `;
}

/** Renders one table per pump, oldest draw first. `draws` is ordered newest first. */
export function renderDrawTables(draws: Draw[]): Html[] {
  return listPumpNumbers(draws).flatMap((pumpNumber, pumpIndex) =>
    renderTable({
      heading: pumpIndex === 0 && html`<h2>Every draw</h2>`,
      columns: [{ label: `Pump ${pumpNumber}` }, ...MEASUREMENT_COLUMNS],
      rows: draws
        .filter((draw) => draw.pumpNumber === pumpNumber)
        .reverse()
        .map(renderDrawRows),
    }),
  );
}
