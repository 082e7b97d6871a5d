// Steps on the New sale screen of a BrowserApp at phone width.

import { expect } from '@playwright/test';
import { buildInput } from './change-builders.ts';
import { getRelativeDate } from './stock-builders.ts';

/** Options for `openApp` that start it on the New sale screen. */
export const TILL_OPTIONS = { path: '/sales/new' };

/** An active promotion that started a week ago. */
export const buildPromotion = (product, packPrice, end) =>
  buildInput('promotion.save', {
    name: '春耕',
    start: getRelativeDate(-7),
    end,
    active: true,
    items: [{ productId: product.id, packPrice, loosePrice: 0 }],
  });

export const getGoodsRow = (app, name) => app.getButton(new RegExp(`^${name} .*库存`));

/** Adds one pack of the product. */
export const tapGoods = (app, name) => app.tapButton(new RegExp(`^${name} .*库存`));

export const openBill = (app) => app.tapButton(/^本单明细/);

export const openLine = (app, name) => app.tapButton(new RegExp(`^修改${name}`));

export const expectBillTotal = (app, total) =>
  expect(app.getButton(/^本单明细/)).toContainText(total);

export async function editLine(app, name, valuesByLabel) {
  await openLine(app, name);
  await app.fillFields(valuesByLabel);
  await app.tapButton('完成');
}

export async function addPacks(app, name, packCount) {
  await tapGoods(app, name);
  await editLine(app, name, { 数量: packCount });
}

/** Adds a loose quantity of the first product that is sold loose. */
export async function addLooseQuantity(app, quantity) {
  await app.tapButton(/^拆零/);
  await app.fillFields({ 数量: quantity });
  await app.tapButton('完成');
}

export async function chooseCustomer(app, name) {
  await app.tapButton(/^选择客户/);
  await app.tapButton(new RegExp(name));
}

/** Waits for the receipt that follows a save, and returns its document's id. */
export async function waitForReceipt(app) {
  await expect(app.page).toHaveURL(/\/receipts\//);
  return new URL(app.page.url()).pathname.split('/').at(-1);
}

/** Waits for a receipt, and returns its document once the server of `user` has it. */
export async function waitForSyncedDocument(app, user, collection = 'sales') {
  const id = await waitForReceipt(app);
  const findDocument = async () =>
    (await user.pullBooks())[collection].find((record) => record.id === id);
  await expect.poll(findDocument).toBeDefined();
  return findDocument();
}
