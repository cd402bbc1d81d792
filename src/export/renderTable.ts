import { splitIntoChunks } from '@/domain/splitIntoChunks';

import { html, type Html, type HtmlContent } from './html';

/** This many rows fit on one page even when each has a two-line note. */
const MAX_BLOCK_ROW_COUNT = 12;

/** Columns without `widthPercent` share the remaining width. */
export type Column = { label: string; widthPercent?: number; className?: 'number' | 'result' };

type Table = {
  /** Stays on the page of the first row. */
  heading?: HtmlContent;
  columns: Column[];
  rows: Html[];
};

function renderHeaderCell({ label, widthPercent, className }: Column): Html {
  const width = widthPercent === undefined ? 'auto' : `${widthPercent}%`;
  return html`<th scope="col" class="${className ?? ''}" style="width: ${width}">${label}</th>`;
}

/**
 * WebKit, which prints the report on iOS, does not repeat a `thead` after a page break. A long
 * table is therefore split into parts, each with its own header row, to print as unbreakable blocks.
 */
export function renderTable({ heading = null, columns, rows }: Table): Html[] {
  return splitIntoChunks(rows, MAX_BLOCK_ROW_COUNT).map(
    (blockRows, blockIndex) => html`
      ${blockIndex === 0 && heading}
      <table>
        <thead>
          <tr>
            ${columns.map(renderHeaderCell)}
          </tr>
        </thead>
        <tbody>
          ${blockRows}
        </tbody>
      </table>
    `,
  );
}
