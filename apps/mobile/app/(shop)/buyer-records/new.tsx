export { NewBuyerRecordScreen as default } from '@/features/buyer-records/NewBuyerRecordScreen';
