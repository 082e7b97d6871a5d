export { AdjustmentScreen as default } from '@/features/repayments/AdjustmentScreen';
