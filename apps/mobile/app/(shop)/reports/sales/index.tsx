export { SalesByDateScreen as default } from '@/features/reports/SalesByDateScreen';
