import { removeMemberHandler, saveMemberHandler } from '../catalog/member.ts';
import { saveCustomerHandler, saveSupplierHandler } from '../catalog/parties.ts';
import { saveProductHandler } from '../catalog/product.ts';
import { savePromotionHandler } from '../catalog/promotion.ts';
import { createRemoveHandler } from '../catalog/removal.ts';
import { saveShopHandler } from '../catalog/shop.ts';

export const CATALOG_HANDLERS = {
  'shop.save': saveShopHandler,
  'member.save': saveMemberHandler,
  'member.remove': removeMemberHandler,
  'product.save': saveProductHandler,
  'product.remove': createRemoveHandler('products', 'manageProducts'),
  'customer.save': saveCustomerHandler,
  'customer.remove': createRemoveHandler('customers', 'manageCustomers'),
  'supplier.save': saveSupplierHandler,
  'supplier.remove': createRemoveHandler('suppliers', 'purchase'),
  'promotion.save': savePromotionHandler,
};
