export { AdjustmentScreen as default } from '@/features/stock/adjustments/AdjustmentScreen';
