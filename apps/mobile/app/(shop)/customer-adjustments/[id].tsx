export { CustomerAdjustmentScreen as default } from '@/features/repayments/CustomerAdjustmentScreen';
