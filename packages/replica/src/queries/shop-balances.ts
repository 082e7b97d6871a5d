import type { ShopDatabase } from '../storage/shop-database.ts';
import { getCustomerTotals } from './customers.ts';
import { getStockValue } from './stock-report.ts';
import { getSupplierTotals } from './suppliers.ts';

/** Where the money stands now. The supplier and stock figures need a device that may see costs. */
export interface ShopBalances {
  customerDebt: number;
  customerCredit: number;
  supplierDebt: number;
  supplierPrepayment: number;
  stockValue: number;
}

export async function getShopBalances(database: ShopDatabase): Promise<ShopBalances> {
  const customers = await getCustomerTotals(database);
  const suppliers = await getSupplierTotals(database);
  return {
    customerDebt: customers.debt,
    customerCredit: customers.credit,
    supplierDebt: suppliers.owed,
    supplierPrepayment: suppliers.prepaid,
    stockValue: await getStockValue(database),
  };
}
