import { range } from 'es-toolkit';
import type { SeededRandom } from '../seeded-random.ts';

export interface SampleCustomer {
  id: string;
  name: string;
  village: string;
  phone?: string;
  balance: number;
  /** Seldom repays and never in full, so the shop has old debts in every season. */
  isLatePayer: boolean;
}

const CUSTOMER_COUNT = 96;
const VILLAGES = ['东河村', '西河村', '杨柳村', '南岗村', '北洼村', '石桥村'];
const SURNAMES = [...'王李张刘陈杨赵黄周吴孙马'];
const GIVEN_NAMES =
  '建国 建军 桂兰 秀英 德福 长顺 玉梅 永强 春生 宝山 凤霞 志刚 金柱 满仓 淑芬 有田'.split(' ');

/** No number that starts with 000 can be dialled. */
export function generatePhone(random: SeededRandom): string {
  return `0000000${random.nextInteger(1000, 9999)}`;
}

/** The first two customers share a name and live in different villages. */
export function generateCustomers(random: SeededRandom): SampleCustomer[] {
  return range(CUSTOMER_COUNT).map((index) => ({
    id: random.nextUuid(),
    name: index < 2 ? '王建国' : random.pickItem(SURNAMES) + random.pickItem(GIVEN_NAMES),
    village: VILLAGES[index % VILLAGES.length] ?? '',
    phone: random.nextBoolean(0.85) ? generatePhone(random) : undefined,
    balance: 0,
    isLatePayer: index % 5 === 1,
  }));
}
