export { SaleReturnScreen as default } from '@/features/sale-returns/SaleReturnScreen';
