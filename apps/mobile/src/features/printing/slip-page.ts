import { formatMoney } from '@books/ledger';
import { t } from '@lingui/core/macro';
import { formatMoneyInCapitals } from './capital-numerals';
import { html } from './html';
import type { Html } from './html';
import { isRollPaper } from './page';
import type { Page } from './page';
import { listItemColumns, listItemLines } from './slip';
import type { Slip, SlipField, SlipItem, SlipPaper } from './slip';

// prettier-ignore
const SLIP_STYLE = html`<style>
  article + article { break-before: page; }
  section { padding: 0.4em 0; }
  .closing { break-inside: avoid; break-before: avoid; }
  .shop { font-size: 1.15em; font-weight: bold; text-align: center; }
  .stamp { border: 2pt solid; font-size: 1.5em; font-weight: bold; text-align: center; }
  .field { display: flex; flex-wrap: wrap; column-gap: 0.6em; align-items: baseline; }
  .field > :last-child { flex: auto; text-align: right; }
  .emphasized { font-weight: bold; }
  .emphasized > :last-child { font-size: 1.3em; }
  .paragraph { font-size: 1.1em; line-height: 1.8; }
  .signature { display: flex; flex-wrap: wrap; gap: 2em 0.5em; padding-top: 2em; }
  .signature::after { content: ''; flex: 1 0 25mm; border-bottom: 0.5pt solid; }
  footer { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 2em; margin-top: 0.5em; font-size: 0.9em; text-align: center; }
  .roll h1 { font-size: 1.4em; }
  .roll .items, .roll .totals { border-top: 0.75pt dashed; }
  .roll .item { padding: 0.15em 0; break-inside: avoid; }
  .roll .item + .dated { margin-top: 0.3em; padding-top: 0.4em; border-top: 0.5pt dotted; }
  .sheet header { display: flex; justify-content: space-between; align-items: baseline; gap: 1em; border-bottom: 1.5pt solid; }
  .sheet h1 { flex: none; margin: 0; }
  .sheet .facts { display: grid; grid-template-columns: 1fr 1fr; column-gap: 1.5em; }
  .sheet .facts .field > :last-child { text-align: left; font-weight: bold; }
  .sheet .paragraph { margin: 1em 0; text-indent: 2em; }
  .sheet .closing { display: grid; grid-template-columns: 1fr 1fr; column-gap: 1.5em; }
  .sheet .totals, .sheet .signatures { grid-column: 2; }
  .sheet footer { grid-column: 1 / -1; margin-top: 1.5em; padding-top: 0.4em; border-top: 0.5pt solid; }
  .sheet table { border-bottom: 0.5pt solid; font-size: 0.9em; }
  .sheet th, .sheet td { padding: 0.2em 0.4em; border-width: 0.5pt 0 0; }
  .sheet th { border-bottom-width: 0.5pt; }
  .sheet .dated ~ :not(.dated) td { border: 0; padding-top: 0; }
  .sheet .date { white-space: nowrap; }
  .sheet .name { width: 100%; }
</style>`;

/** Builds one print job, in which each slip starts a new page. */
export function buildSlipPage(title: string, slips: Slip[], paper: SlipPaper): Page {
  const isRoll = isRollPaper(paper);
  return {
    title,
    paper,
    body: html`${SLIP_STYLE}${slips.map((slip) => renderSlip(slip, isRoll))}`,
  };
}

function renderSlip(slip: Slip, isRoll: boolean): Html {
  const items = isRoll ? slip.items.map(renderItemLines) : renderItemTable(slip.items);
  return html`<article class="${isRoll ? 'roll' : 'sheet'}">
    <header>
      <p class="shop">${slip.shopName}</p>
      <h1>${slip.title}</h1>
    </header>
    ${slip.stamp && html`<p class="stamp">${slip.stamp}</p>`}
    <section class="facts">${slip.facts.map(renderField)}</section>
    ${slip.paragraph && html`<p class="paragraph">${slip.paragraph}</p>`}
    ${slip.items.length > 0 && html`<section class="items">${items}</section>`}
    <div class="closing">
      ${!isRoll && slip.capitalsAmount !== undefined && renderCapitals(slip.capitalsAmount)}
      <section class="totals">${slip.totals.map(renderField)}</section>
      <section class="signatures">
        ${slip.signatureLabels.map((label) => html`<div class="signature">${label}</div>`)}
      </section>
      <footer>${slip.footnotes.map((footnote) => html`<span>${footnote}</span>`)}</footer>
    </div>
  </article>`;
}

function renderCapitals(fen: number): Html {
  return html`<section>
    <p>${t`Amount in capitals`}</p>
    <p>${formatMoneyInCapitals(fen)}</p>
  </section>`;
}

function renderField({ label, value, isEmphasized }: SlipField): Html {
  return html`<div class="field ${isEmphasized && 'emphasized'}">
    <span>${label}</span> <span>${value}</span>
  </div>`;
}

function renderItemLines(item: SlipItem): Html {
  return html`<div class="item ${item.date && 'dated'}">
    ${item.date && html`<b>${item.date}</b>`} ${listItemLines(item).map(renderField)}
  </div>`;
}

function renderItemTable(items: SlipItem[]): Html {
  const columns = listItemColumns(items);
  const headings = columns.map(
    ({ key, heading }) => html`<th class="${getColumnClass(key)}">${heading}</th>`,
  );
  const rows = items.map(
    (item) =>
      html`<tr class="${item.date && 'dated'}">
        ${columns.map(({ key }) => renderCell(key, item[key]))}
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

function renderCell(key: keyof SlipItem, value: SlipItem[keyof SlipItem]): Html {
  const text = typeof value === 'number' ? formatMoney(value) : value;
  return html`<td class="${getColumnClass(key)}">${text}</td>`;
}

function getColumnClass(key: keyof SlipItem): string {
  return key === 'date' || key === 'name' ? key : 'number';
}
