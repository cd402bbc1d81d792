import { html } from './html';

/**
 * The `@page` margin equals the one that the device file sharer passes to iOS. Without
 * `print-color-adjust`, iOS omits backgrounds. A renderer without margin boxes omits page numbers.
 */
export const REPORT_STYLES = html`
  <style>
    @page {
      size: letter;
      margin: 36pt;
      @bottom-right {
        content: 'Page ' counter(page) ' of ' counter(pages);
        font: 9px sans-serif;
      }
    }
    :root {
      --text: #121a2a;
      --muted: #526077;
      --border: #cfd6e2;
      --tint: #eef2f8;
    }
    * {
      box-sizing: border-box;
      margin: 0;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    body {
      max-width: 7.5in;
      margin: 0 auto;
      background: #fff;
      color: var(--text);
      font-family: Roboto, Helvetica, Arial, sans-serif;
      font-size: 12px;
      line-height: 15px;
      font-variant-numeric: tabular-nums;
      overflow-wrap: anywhere;
      -webkit-text-size-adjust: none;
    }
    header {
      padding-bottom: 10px;
      border-bottom: 2px solid;
      font-size: 13px;
    }
    h1 {
      padding: 4px 0;
      font-size: 24px;
      line-height: 28px;
    }
    h2 {
      padding: 10px 0 5px;
      font-size: 14px;
    }
    p {
      padding-bottom: 4px;
    }
    small {
      font-size: 9px;
      line-height: 1;
      white-space: nowrap;
    }
    table {
      width: 100%;
      border-collapse: collapse;
      border-bottom: 1px solid var(--border);
      table-layout: fixed;
    }
    th,
    td {
      padding: 2px 6px;
      border-top: 1px solid var(--border);
      text-align: left;
    }
    thead th {
      background: var(--tint);
      font-size: 10px;
    }
    thead th:first-child {
      font-size: inherit;
    }
    .block {
      padding-bottom: 6px;
      break-inside: avoid;
    }
    .visit-name {
      font-size: 9px;
      line-height: 11px;
      text-align: right;
    }
    .visit-name + h2 {
      padding-top: 0;
    }
    .overline {
      font-size: 11px;
      font-weight: bold;
      letter-spacing: 1px;
      text-transform: uppercase;
    }
    .muted {
      color: var(--muted);
    }
    .number {
      text-align: right;
    }
    .result {
      padding-inline: 2px;
      border-inline: 1px solid var(--border);
      text-align: center;
    }
    .result:last-child {
      border-right: 0;
    }
    .note td {
      padding: 0 6px 4px 18px;
      border-top: 0;
      color: var(--muted);
    }
    .note span {
      color: var(--text);
      font-style: italic;
      white-space: pre-wrap;
    }
    .row {
      display: flex;
      flex-wrap: wrap;
      gap: 6px;
    }
    .tile {
      flex: 1 1 15%;
      padding: 7px 10px;
      border-radius: 6px;
      background: var(--tint);
    }
    .tile b {
      display: block;
      font-size: 13px;
      line-height: 1.25;
    }
    .summary + p {
      margin-top: 6px;
    }
    .summary b {
      font-size: 20px;
    }
    .inRange.tile {
      background: #e3f6e9;
      color: #14602f;
    }
    .slow,
    .warning {
      background: #fff1cf;
      color: #7a4b00;
    }
    .overLimit {
      background: #fde3e3;
      color: #a31717;
    }
    .warning {
      margin-bottom: 6px;
      padding: 5px 10px;
      border: 1px solid;
      border-radius: 6px;
    }
    .cause {
      margin-top: 4px;
      padding: 2px 10px;
      border-left: 3px solid #d99100;
    }
    .signature {
      flex: 2;
      margin: 44px 12px 0 0;
      padding-top: 3px;
      border-top: 1px solid;
    }
    .signature:last-child {
      flex: 1;
      margin-right: 0;
    }
  </style>
`;
