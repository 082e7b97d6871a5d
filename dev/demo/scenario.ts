import type { ChangeData, ChangeInput, ChangeType, getBestOffer, Tender } from '@books/ledger';
import { uniq } from 'es-toolkit';
import { createSeededRandom } from '../seeded-random.ts';
import { generateCustomers } from './customers.ts';
import type { DemoRole } from './members.ts';
import { SAMPLE_PRODUCTS } from './products.ts';

export type DemoProduct = Scenario['products'][number];
export type DemoSupplier = Scenario['suppliers'][number];
type Promotion = Parameters<typeof getBestOffer>[2][number];

const SEED = 1;
export const CASH: Tender = { method: 'cash' };
export const BANK: Tender = { method: 'bank' };
export const WECHAT: Tender = { method: 'mobile', channel: 'wechat' };
const ALIPAY: Tender = { method: 'mobile', channel: 'alipay' };

/** The generator's state. It tracks stock and balances only to choose plausible next changes. */
export class Scenario {
  readonly random = createSeededRandom(SEED);
  readonly products = SAMPLE_PRODUCTS.map((product) => ({
    ...product,
    id: this.random.nextUuid(),
    stock: 0,
  }));
  readonly suppliers = uniq(SAMPLE_PRODUCTS.map(({ supplierName }) => supplierName)).map(
    (name) => ({ id: this.random.nextUuid(), name, balance: 0 }),
  );
  readonly customers = generateCustomers(this.random);
  readonly promotions: Promotion[] = [];
  /** The inputs of the current day, which get their timestamps when it ends. */
  readonly pendingInputs: { id: string; role: DemoRole; input: ChangeInput }[] = [];
  /** The shop date being generated. */
  date: string;
  private receiptCount = 0;

  constructor(startDate: string) {
    this.date = startDate;
  }

  get month(): number {
    return Number(this.date.slice(5, 7));
  }

  get dayOfMonth(): number {
    return Number(this.date.slice(8));
  }

  addInput(input: ChangeInput, role: DemoRole = 'owner'): void {
    this.pendingInputs.push({ id: this.random.nextUuid(), role, input });
  }

  /** Adds a change that creates a record, and returns the record's id. */
  addRecord<Type extends ChangeType>(
    type: Type,
    data: Omit<ChangeData<Type>, 'id'>,
    role?: DemoRole,
  ): string {
    const id = this.random.nextUuid();
    this.addInput({ type, data: { ...data, id } } as ChangeInput, role);
    return id;
  }

  /** The prefix keeps these numbers apart from those that devices issue. */
  takeReceiptNumber(): string {
    return `D-${String(++this.receiptCount).padStart(4, '0')}`;
  }

  pickTender(): Tender {
    return this.random.pickItem([WECHAT, WECHAT, WECHAT, CASH, CASH, ALIPAY]);
  }

  getProduct(name: string): DemoProduct {
    return getByName(this.products, name);
  }

  getSupplier(name: string): DemoSupplier {
    return getByName(this.suppliers, name);
  }
}

function getByName<Item extends { name: string }>(items: Item[], name: string): Item {
  const item = items.find((candidate) => candidate.name === name);
  if (!item) throw new Error(`the sample data has no record with name=${name}`);
  return item;
}
