export { TransferScreen as default } from '@/features/stock/transfers/TransferScreen';
