// The columns of a shop's spreadsheets. The server reads them by these headings, and the app writes
// its templates and exports with the first heading of each language, so that both import again.

import { LIMITS } from '../limits.ts';
import type { ProductKind } from '../records/catalog-collections.ts';

export type ImportValueType =
  | 'text'
  | 'phone'
  | 'code'
  | 'id'
  | 'money'
  | 'packPrice'
  | 'loosePrice'
  | 'signedMoney'
  | 'count'
  | 'months'
  | 'stock'
  | 'threshold'
  | 'looseStock'
  | 'boolean'
  | 'date'
  | 'productKind';

export interface ImportColumnDefinition {
  type: ImportValueType;
  /** When a file has several of these, the earliest wins, except for stock and balance. */
  headings: Record<'zh' | 'en', string[]>;
  maxLength: number;
}

/** `zh` and `en` are comma-separated headings. */
function defineColumn(
  type: ImportValueType,
  zh: string,
  en: string,
  maxLength: number = LIMITS.nameLength,
): ImportColumnDefinition {
  return { type, headings: { zh: zh.split(','), en: en.split(',') }, maxLength };
}

export const IMPORT_COLUMNS = {
  name: defineColumn(
    'text',
    '名称,商品名称,产品名称,货品名称,货物名称,品名,商品名,农药名称,客户名称,客户姓名,客户名,姓名,名字,农户姓名,供应商名称,供货商名称,单位名称,公司名称,物品名称,存货名称,品种名称,种子名称,肥料名称,药品名称,户主姓名',
    'Name,Product name,Item name,Customer name,Full name,Supplier name,Vendor name,Farmer name,Client name,Company name,Company',
  ),
  category: defineColumn(
    'text',
    '分类,类别,商品分类,商品类别,产品分类,产品类别,品类,种类,商品类型,类型',
    'Category,Product category,Group',
  ),
  spec: defineColumn(
    'text',
    '规格,规格型号,包装规格,商品规格,产品规格,净含量,型号',
    'Spec,Specification,Pack size,Size',
  ),
  packUnit: defineColumn(
    'text',
    '单位,包装单位,整件单位,基本单位,计量单位,销售单位,大单位',
    'Unit,Pack unit,Unit of measure,UOM',
    LIMITS.unitLength,
  ),
  packPrice: defineColumn(
    'packPrice',
    '售价,整件售价,整包售价,零售价,零售价格,零售单价,销售价,销售单价,销售价格,售货价,卖出价,卖价,单价,价格',
    'Price,Pack price,Retail price,Sale price,Sales price,Selling price,Sell price,Unit price',
  ),
  stock: defineColumn(
    'stock',
    '库存,期初库存,库存数量,期初数量,当前库存,现有库存,库存量,结存,期末库存,期末数量,结存数量,现存数量,现存量,剩余库存,剩余数量,实际库存,库存数,存货,数量',
    'Stock,Opening stock,On hand,Quantity,Qty,Current stock,Closing stock,In stock,Stock quantity,Stock qty,Quantity on hand,Qty on hand,Inventory',
  ),
  looseStock: defineColumn('looseStock', '拆零库存,散装库存,零散库存', 'Loose stock'),
  packCost: defineColumn(
    'packPrice',
    '进价,进货价,成本价,采购价,进货单价,成本单价,采购单价,进货价格,采购价格,成本价格,购进单价,购进价,买入价,期初进价,期初成本,成本',
    'Cost,Pack cost,Cost price,Unit cost,Purchase price,Buying price,Buy price,Cost per pack',
  ),
  barcode: defineColumn(
    'code',
    '条码,条形码,商品条码,商品条形码,国际条码,基本条码',
    'Barcode,EAN,UPC,GTIN',
    LIMITS.codeLength,
  ),
  looseUnit: defineColumn(
    'text',
    '拆零单位,散装单位,散卖单位,小单位',
    'Loose unit',
    LIMITS.unitLength,
  ),
  perPack: defineColumn(
    'count',
    '每件含量,每件数量,每包数量,包装数量,装箱数,换算率',
    'Per pack,Loose units per pack,Units per pack',
  ),
  looseAllowed: defineColumn('boolean', '允许拆零,可拆零,是否拆零', 'Loose allowed,Loose sale'),
  loosePrice: defineColumn('loosePrice', '拆零售价,拆零价,散装价,散卖价', 'Loose price'),
  lowStock: defineColumn(
    'threshold',
    '库存预警,预警库存,最低库存,库存下限,安全库存',
    'Low stock,Minimum stock,Reorder level',
  ),
  kind: defineColumn('productKind', '监管类别,农资类别,农资类型', 'Regulated kind,Kind'),
  manufacturer: defineColumn(
    'text',
    '生产厂家,生产企业,生产商,生产单位,制造商,厂家,厂商',
    'Manufacturer,Producer',
  ),
  manufacturerContact: defineColumn(
    'phone',
    '厂家联系方式,厂家电话,生产企业联系方式',
    'Manufacturer contact,Manufacturer phone',
  ),
  registrationNumber: defineColumn(
    'code',
    '登记证号,农药登记证号,农药登记证,登记号,许可证号,审定编号',
    'Registration number,Registration no,Licence number',
  ),
  origin: defineColumn('text', '产地', 'Origin'),
  seedQuality: defineColumn('text', '质量指标,种子质量', 'Seed quality'),
  shelfLifeMonths: defineColumn(
    'months',
    '保质期(月),保质期,质保期',
    'Shelf life (months),Shelf life months,Shelf life',
  ),
  lot: defineColumn('code', '批号,生产批号,批次号,批次', 'Lot,Lot number,Batch,Batch number'),
  producedOn: defineColumn('date', '生产日期', 'Production date,Produced on,Manufacture date'),
  expiresOn: defineColumn(
    'date',
    '有效期至,到期日期,到期日,过期日期,失效日期,有效期',
    'Expiry date,Expires on,Expiration date,Expiry',
  ),
  traceKey: defineColumn('code', '追溯码特征', 'Trace key', LIMITS.codeLength),
  phone: defineColumn(
    'phone',
    '电话,手机,手机号,手机号码,电话号码,联系手机,联系电话,客户电话,联系人电话,联系方式',
    'Phone,Mobile,Phone number,Mobile number,Mobile phone,Cell phone,Contact number,Telephone,Tel',
    LIMITS.phoneLength,
  ),
  village: defineColumn(
    'text',
    '村,村庄,村名,所在村,所属村,行政村,自然村,村组,村别,村子,地址,住址,家庭住址',
    'Village,Address',
  ),
  balance: defineColumn(
    'signedMoney',
    '欠款,期初欠款,欠款金额,当前欠款,尚欠,欠款余额,欠账,期初余额,余额,期末欠款,期末余额,剩余欠款,尚欠金额,结欠,下欠,未还金额,未付金额,累计欠款,欠款合计,欠款总额,总欠款,所欠金额,欠款额,欠款数',
    'Balance,Opening balance,Opening debt,Debt,Amount owed,Balance owed,Owed,Owes,Owing,Outstanding,Outstanding balance,Current balance,Closing balance,Balance due,Amount due',
  ),
  prepayment: defineColumn(
    'money',
    '预存预付,预存,预存款,预存金额,预存余额,预收款,预付,预付款',
    'Prepayment,Prepaid,Store credit',
  ),
  balanceDate: defineColumn(
    'date',
    '欠款日期,赊账日期,期初日期,欠款时间,赊账时间,日期',
    'Balance date,Debt date,Date',
  ),
  dueDate: defineColumn(
    'date',
    '约定还款日,约定还款日期,还款期限,还款日期,到期日,到期日期',
    'Due date,Due',
  ),
  creditLimit: defineColumn('money', '赊账额度,信用额度,赊账上限,欠款上限', 'Credit limit'),
  note: defineColumn(
    'text',
    '备注,说明',
    'Note,Notes,Remark,Remarks,Comment,Memo',
    LIMITS.noteLength,
  ),
  archived: defineColumn('boolean', '已停用,已归档', 'Archived'),
  id: defineColumn('id', '记录标识', 'Record ID'),
};

export type ImportField = keyof typeof IMPORT_COLUMNS;

export const PRODUCT_KIND_WORDS: Record<ProductKind, ImportColumnDefinition['headings']> = {
  other: { zh: ['其他', '普通'], en: ['Other'] },
  fertiliser: { zh: ['肥料', '化肥'], en: ['Fertiliser', 'Fertilizer'] },
  pesticide: { zh: ['农药'], en: ['Pesticide'] },
  restrictedPesticide: { zh: ['限用农药', '限制使用农药'], en: ['Restricted pesticide'] },
  seed: { zh: ['种子'], en: ['Seed'] },
  film: { zh: ['农膜', '地膜'], en: ['Film'] },
};
