import { formatMoney, getShopDate } from '@books/ledger';
import type { Debtor } from '@books/replica/queries/debtors';
import { t } from '@lingui/core/macro';
import { sumBy } from 'es-toolkit';
import { joinDetails } from '@/i18n/formats';
import { html } from '../printing/html';
import type { Html } from '../printing/html';
import type { Page } from '../printing/page';
import { listFootnotes } from '../statements/slip-context';
import type { SlipContext } from '../statements/slip-context';

/** Builds the list to carry from door to door. Its last column is blank, for what is collected. */
export function buildCollectionPage(debtors: Debtor[], context: SlipContext): Page {
  const { shop, today } = context;
  const title = t`Collection list`;
  const headings = [t`Village`, t`Name`, t`Phone`, t`Owing since`, t`Due date`];
  const total = sumBy(debtors, ({ customer }) => customer.balance);
  const body = html`<h1>${title}</h1>
    <p class="center">${joinDetails(shop.name, today)}</p>
    <table>
      <thead>
        <tr>
          ${headings.map((heading) => html`<th>${heading}</th>`)}
          <th class="number">${t`Owes`}</th>
          <th class="number" style="width: 7em">${t`Amount received`}</th>
        </tr>
      </thead>
      <tbody>
        ${debtors.map((debtor) => renderRow(debtor, shop.utcOffsetMinutes))}
        <tr>
          <th colspan="5">${t`Total`}</th>
          <th class="number">${formatMoney(total)}</th>
          <td></td>
        </tr>
      </tbody>
    </table>
    <p class="center">${joinDetails(...listFootnotes(context))}</p>`;
  return { title: `${title} ${today}`, body, paper: 'A4' };
}

function renderRow({ customer, owingSince, dueDate }: Debtor, utcOffsetMinutes: number): Html {
  return html`<tr>
    <td>${customer.village}</td>
    <td>${customer.name}</td>
    <td>${customer.phone}</td>
    <td>${owingSince !== undefined && getShopDate(owingSince, utcOffsetMinutes)}</td>
    <td>${dueDate}</td>
    <td class="number">${formatMoney(customer.balance)}</td>
    <td></td>
  </tr>`;
}
