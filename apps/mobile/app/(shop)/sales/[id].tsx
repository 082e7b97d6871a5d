export { SaleScreen as default } from '@/features/sales/SaleScreen';
