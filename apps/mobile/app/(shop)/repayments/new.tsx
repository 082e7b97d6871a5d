export { NewRepaymentScreen as default } from '@/features/customers/NewRepaymentScreen';
