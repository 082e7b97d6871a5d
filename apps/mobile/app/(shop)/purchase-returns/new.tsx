import { requirePermission } from '@/features/navigation/require-permission';
import { NewPurchaseReturnScreen } from '@/features/purchase-returns/NewPurchaseReturnScreen';

export default requirePermission('purchase', NewPurchaseReturnScreen);
