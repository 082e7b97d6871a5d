export { RepaymentScreen as default } from '@/features/repayments/RepaymentScreen';
