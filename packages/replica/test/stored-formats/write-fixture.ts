// npm run fixture:device
// Writes the fixture of the current schema version. Never rewrite that of a released version.

import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import {
  buildCustomer,
  buildProduct,
  buildPurchase,
  buildRepayment,
  buildSale,
  buildSupplier,
} from '../../../../test/support/change-builders.ts';
import { toFen } from '../../../../test/support/units.ts';
import { SCHEMA } from '../../src/storage/schema.ts';
import { getFixturePath, openFixturePhone } from './fixture-shop.ts';

const directory = mkdtempSync(path.join(tmpdir(), 'fixture-'));
const filePath = path.join(directory, 'shop.db');
const phone = await openFixturePhone(filePath, 1);

const catalog = [buildProduct(), buildCustomer(), buildSupplier()];
const [product, customer, supplier] = catalog.map((input) => input.data);
const onCredit = { customerId: customer.id, paid: 0 };
await phone.syncAll();
await phone.replica.saveChanges([
  ...catalog,
  buildPurchase(product, 10, toFen(50), { supplierId: supplier.id }),
  buildSale(product, 1, toFen(80), onCredit),
]);
await phone.syncAll();

// These two stay waiting, and the restart makes their stamps provisional.
await phone.restartApp();
await phone.replica.saveChanges([
  buildSale(product, 2, toFen(80), onCredit),
  buildRepayment(customer.id, toFen(100)),
]);
await phone.database.close();

writeFileSync(getFixturePath(SCHEMA.version), gzipSync(readFileSync(filePath)));
rmSync(directory, { recursive: true });
