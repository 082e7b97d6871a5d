export { MissingBuyersScreen as default } from '@/features/buyer-records/MissingBuyersScreen';
