import type { ProductKind } from '@books/ledger';

export interface SampleProduct {
  name: string;
  spec: string;
  category: string;
  kind: ProductKind;
  packUnit: string;
  looseUnit: string;
  perPack: number;
  packCost: number;
  packPrice: number;
  /** 0 for a product that is sold by the pack only. */
  loosePrice: number;
  /** The months, from 1 to 12, in which demand is highest. */
  peakMonths: number[];
  supplierName: string;
  /** The size of a delivery outside the peak months. */
  orderPacks: number;
  maxSalePacks: number;
  shelfLifeMonths?: number;
}

type Row = [
  name: string,
  spec: string,
  perPack: number,
  packCost: number,
  packPrice: number,
  loosePrice: number,
  peakMonths: number[],
];
type RowField = 'name' | 'spec' | 'perPack' | `${string}${'Cost' | 'Price'}` | 'peakMonths';

function defineProducts(group: Omit<SampleProduct, RowField>, rows: Row[]): SampleProduct[] {
  return rows.map(([name, spec, perPack, packCost, packPrice, loosePrice, peakMonths]) => {
    return { ...group, name, spec, perPack, packCost, packPrice, loosePrice, peakMonths };
  });
}

const FERTILISER = {
  category: '肥料',
  kind: 'fertiliser',
  packUnit: '袋',
  looseUnit: 'kg',
} as const;
const PESTICIDE = {
  category: '农药',
  kind: 'pesticide',
  supplierName: '市植保药剂配送站',
  maxSalePacks: 1,
  shelfLifeMonths: 24,
} as const;
const SEED = {
  category: '种子',
  kind: 'seed',
  supplierName: '县种子批发部',
  shelfLifeMonths: 18,
} as const;
const HARDWARE = { supplierName: '城南农膜农具批发', orderPacks: 20 };

/** Generic goods of a wheat, maize and vegetable district. Prices are in fen. */
export const SAMPLE_PRODUCTS = [
  ...defineProducts(
    { ...FERTILISER, supplierName: '县化肥批发站', orderPacks: 100, maxSalePacks: 8 },
    [
      ['复合肥 15-15-15', '45% 50kg', 50, 142_00, 162_00, 3_60, [3, 4, 6, 9, 10]],
      ['尿素', '46% 40kg', 40, 76_00, 86_00, 2_40, [2, 3, 4, 7]],
      ['磷酸二铵', '64% 50kg', 50, 192_00, 212_00, 4_60, [3, 9, 10]],
      ['玉米缓释肥', '28-6-6 40kg', 40, 108_00, 128_00, 0, [5, 6]],
      ['小麦配方肥', '18-20-6 50kg', 50, 138_00, 160_00, 0, [9, 10]],
    ],
  ),
  ...defineProducts(
    { ...FERTILISER, supplierName: '河东特肥经销部', orderPacks: 40, maxSalePacks: 4 },
    [
      ['硫酸钾', '52% 25kg', 25, 88_00, 105_00, 4_80, [5, 7, 8]],
      ['生物有机肥', '有机质≥40% 40kg', 40, 36_00, 48_00, 0, [1, 2, 11, 12]],
      ['大量元素水溶肥', '20-20-20 5kg', 5, 46_00, 65_00, 0, [1, 2, 11, 12]],
      ['磷酸二氢钾', '99% 1kg', 1, 12_50, 18_00, 0, [4, 5, 8]],
    ],
  ),
  ...defineProducts({ ...PESTICIDE, packUnit: '箱', looseUnit: '瓶', orderPacks: 5 }, [
    ['草甘膦水剂', '30% 1kg×12', 12, 198_00, 264_00, 25_00, [4, 6, 7, 8]],
    ['草铵膦水剂', '200g/L 1L×12', 12, 216_00, 300_00, 28_00, [5, 6, 7, 8]],
    ['烟嘧·莠去津', '24% 200ml×20', 20, 150_00, 220_00, 12_00, [6, 7]],
    ['阿维菌素乳油', '1.8% 200ml×20', 20, 130_00, 180_00, 10_00, [4, 5, 12]],
    ['高效氯氟氰菊酯', '2.5% 250ml×20', 20, 110_00, 160_00, 9_00, [4, 5, 7, 8]],
    ['戊唑醇悬浮剂', '430g/L 100ml×40', 40, 280_00, 420_00, 12_00, [4, 5]],
    ['辛硫磷乳油', '40% 300ml×20', 20, 140_00, 200_00, 11_00, [10]],
  ]),
  ...defineProducts({ ...PESTICIDE, packUnit: '箱', looseUnit: '袋', orderPacks: 4 }, [
    ['吡虫啉可湿性粉剂', '10% 20g×100', 100, 110_00, 170_00, 2_00, [4, 5]],
    ['多菌灵可湿性粉剂', '50% 200g×40', 40, 220_00, 320_00, 9_00, [1, 3, 4, 12]],
    ['代森锰锌', '80% 200g×40', 40, 260_00, 360_00, 10_00, [1, 2, 7, 11, 12]],
  ]),
  ...defineProducts(
    { ...PESTICIDE, kind: 'restrictedPesticide', packUnit: '箱', looseUnit: '袋', orderPacks: 4 },
    [['溴敌隆毒饵', '0.005% 100g×50', 50, 120_00, 180_00, 4_00, [11]]],
  ),
  ...defineProducts({ ...SEED, packUnit: '袋', looseUnit: '袋', orderPacks: 80, maxSalePacks: 8 }, [
    ['玉米杂交种', '4200粒', 1, 38_00, 55_00, 0, [4, 5, 6]],
    ['小麦良种', '包衣 15kg', 1, 66_00, 82_00, 0, [9, 10]],
    ['大白菜种子', '20g', 1, 4_50, 8_00, 0, [7, 8]],
    ['黄瓜种子', '300粒', 1, 12_00, 20_00, 0, [1, 2, 3, 12]],
    ['菠菜种子', '200g', 1, 6_00, 10_00, 0, [9]],
  ]),
  ...defineProducts(
    {
      ...HARDWARE,
      category: '农膜',
      kind: 'film',
      packUnit: '卷',
      looseUnit: '米',
      maxSalePacks: 2,
    },
    [
      ['白色地膜', '0.01mm×1.2m 5kg', 1, 52_00, 65_00, 0, [2, 3, 4]],
      ['黑色地膜', '0.012mm×1m 400m', 400, 56_00, 72_00, 25, [1, 2, 3, 4]],
    ],
  ),
  ...defineProducts(
    {
      ...HARDWARE,
      category: '农具',
      kind: 'other',
      packUnit: '件',
      looseUnit: '件',
      maxSalePacks: 1,
    },
    [
      ['电动喷雾器', '20L 锂电', 1, 98_00, 138_00, 0, []],
      ['滴灌带', '16mm 1000m', 1, 125_00, 160_00, 0, [3, 4]],
      ['铁锹', '木柄', 1, 17_00, 28_00, 0, []],
    ],
  ),
];

/** Products whose opening lot never sells out, with the days from the last day to its expiry. */
export const EXPIRY_OFFSETS: Record<string, number> = {
  辛硫磷乳油: -12,
  戊唑醇悬浮剂: 21,
  菠菜种子: 9,
};
