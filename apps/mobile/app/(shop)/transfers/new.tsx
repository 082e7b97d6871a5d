import { requirePermission } from '@/features/navigation/require-permission';
import { NewTransferScreen } from '@/features/stock/transfers/NewTransferScreen';

export default requirePermission('manageProducts', NewTransferScreen);
