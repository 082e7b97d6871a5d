import { formatMoney } from '@books/ledger';
import { html } from './html';
import type { Html } from './html';
import type { Page } from './page';
import { listItemColumns, listItemLines } from './slip';
import type { Slip, SlipField, SlipItem, SlipPaper } from './slip';

// prettier-ignore
const SLIP_STYLE = html`<style>
  article + article { break-before: page; }
  section { padding: 0.4em 0; }
  section.closing { padding: 0; break-inside: avoid; }
  .shop { font-size: 1.15em; font-weight: bold; text-align: center; }
  .stamp { border: 2pt solid; font-size: 1.5em; font-weight: bold; text-align: center; }
  .field { display: flex; flex-wrap: wrap; column-gap: 0.8em; align-items: baseline; }
  .field > :last-child { flex: auto; text-align: right; }
  .emphasized { font-size: 1.3em; font-weight: bold; }
  .paragraph { font-size: 1.1em; line-height: 1.8; }
  .signatures { margin-bottom: 0.8em; }
  .signature { display: flex; gap: 0.5em; padding-top: 2.2em; }
  .signature::after { content: ''; flex: 1; border-bottom: 0.5pt solid; }
  .footnote { margin: 0; font-size: 0.9em; text-align: center; }
  .roll .items, .roll .totals { border-top: 0.75pt dashed; }
  .roll .item { padding: 0.15em 0; break-inside: avoid; }
  .sheet .facts { display: grid; grid-template-columns: 1fr 1fr; column-gap: 1.5em; }
  .sheet .facts .field > :last-child { text-align: left; font-weight: bold; }
  .sheet .items + .closing .totals, .sheet .signatures { width: 55%; margin-left: auto; }
  .sheet .date { white-space: nowrap; }
  .sheet .name { width: 100%; }
  .sheet td, .sheet th { padding: 0.2em 0.4em; font-size: 0.9em; }
</style>`;

/** Builds one print job, in which each slip starts a new page. */
export function buildSlipPage(title: string, slips: Slip[], paper: SlipPaper): Page {
  const isRoll = paper !== 'A5';
  return {
    title,
    paper,
    body: html`${SLIP_STYLE}${slips.map((slip) => renderSlip(slip, isRoll))}`,
  };
}

function renderSlip(slip: Slip, isRoll: boolean): Html {
  const items = isRoll ? slip.items.map(renderItemLines) : renderItemTable(slip.items);
  return html`<article class="${isRoll ? 'roll' : 'sheet'}">
    <p class="shop">${slip.shopName}</p>
    <h1>${slip.title}</h1>
    ${slip.stamp && html`<p class="stamp">${slip.stamp}</p>`}
    <section class="facts">${slip.facts.map(renderField)}</section>
    ${slip.paragraph && html`<p class="paragraph">${slip.paragraph}</p>`}
    ${slip.items.length > 0 && html`<section class="items">${items}</section>`}
    <section class="closing">
      <section class="totals">${slip.totals.map(renderField)}</section>
      <section class="signatures">
        ${slip.signatureLabels.map((label) => html`<div class="signature">${label}</div>`)}
      </section>
      ${slip.footnotes.map((footnote) => html`<p class="footnote">${footnote}</p>`)}
    </section>
  </article>`;
}

function renderField({ label, value, isEmphasized }: SlipField): Html {
  return html`<div class="field ${isEmphasized && 'emphasized'}">
    <span>${label}</span> <span>${value}</span>
  </div>`;
}

function renderItemLines(item: SlipItem): Html {
  return html`<div class="item">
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
      html`<tr>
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
