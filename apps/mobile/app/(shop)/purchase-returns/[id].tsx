export { PurchaseReturnScreen as default } from '@/features/purchase-returns/PurchaseReturnScreen';
