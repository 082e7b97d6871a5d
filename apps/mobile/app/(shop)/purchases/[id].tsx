export { PurchaseScreen as default } from '@/features/purchases/PurchaseScreen';
