export { NewRepaymentScreen as default } from '@/features/repayments/NewRepaymentScreen';
