export { BuyerRecordScreen as default } from '@/features/buyer-records/BuyerRecordScreen';
