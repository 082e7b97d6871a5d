import { formatMoney, formatQuantity } from '@books/ledger';
import { html, printPage } from '@/features/printing';
import type { Html } from '@/features/printing';
import type {
  CellType,
  CellValue,
  PagedWorksheet,
  Worksheet,
} from '@/features/spreadsheets/worksheet';

// Phone numbers, dates and codes stay on one line. Longer text may break anywhere, so that it fits.
// prettier-ignore
const STYLE = html`<style>
  th, td { padding: 0.3em; font-size: 8pt; overflow-wrap: normal; }
  th { min-width: 2em; text-align: center; vertical-align: middle; }
  .unbroken { white-space: nowrap; }
  .wrapped { min-width: 4em; overflow-wrap: anywhere; }
</style>`;
const UNBROKEN_PATTERN = /^(.{0,4}|[\w./-]{0,18})$/u;

/** Prints a sheet as an A4 table whose headings repeat on every page. */
export async function printWorksheet({
  name,
  titleLines = [],
  columns,
  rows,
}: Worksheet | PagedWorksheet): Promise<void> {
  const [title, ...details] = titleLines;
  const tableRows: Html[] = [];
  for await (const row of rows) {
    tableRows.push(
      html`<tr>
        ${columns.map(({ type }, index) => renderCell(type, row[index]))}
      </tr>`,
    );
  }
  const body = html`${STYLE}
    <h1>${title}</h1>
    ${details.map((line) => html`<p class="center">${line}</p>`)}
    <table>
      <thead>
        <tr>
          ${columns.map(({ heading }) => html`<th>${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${tableRows}
      </tbody>
    </table>`;
  await printPage({ title: name, body, paper: 'A4 landscape' });
}

function renderCell(type: CellType, value: CellValue = ''): Html {
  if (typeof value === 'string') {
    return html`<td class="${UNBROKEN_PATTERN.test(value) ? 'unbroken' : 'wrapped'}">${value}</td>`;
  }
  if (type === 'money') return html`<td class="number">${formatMoney(value)}</td>`;
  return html`<td class="number">${type === 'quantity' ? formatQuantity(value) : value}</td>`;
}
