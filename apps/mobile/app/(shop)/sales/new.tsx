export { NewSaleScreen as default } from '@/features/sales/NewSaleScreen';
