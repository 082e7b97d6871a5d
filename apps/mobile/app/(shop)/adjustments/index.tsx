export { AdjustmentsScreen as default } from '@/features/stock/adjustments/AdjustmentsScreen';
