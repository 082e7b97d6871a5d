import type { ShopDatabase } from '../storage/shop-database.ts';
import { getCustomerTotals } from './customers.ts';

/** The figures that a device sums only if it may see costs. */
interface CostBalances {
  supplierDebt: number;
  supplierPrepayment: number;
  stockValue: number;
}

/** Where the money stands now. Debts and prepayments are summed apart. */
export interface ShopBalances extends CostBalances {
  customerDebt: number;
  customerCredit: number;
}

export async function getShopBalances(database: ShopDatabase): Promise<ShopBalances> {
  const { debt, credit } = await getCustomerTotals(database);
  const [costBalances = { supplierDebt: 0, supplierPrepayment: 0, stockValue: 0 }] =
    await database.selectRows<CostBalances>(
      `select coalesce(sum(max(balance, 0)), 0) as supplierDebt,
              coalesce(sum(max(-balance, 0)), 0) as supplierPrepayment,
              (select coalesce(sum(stockValue), 0) from products) as stockValue
       from suppliers`,
    );
  return { customerDebt: debt, customerCredit: credit, ...costBalances };
}
