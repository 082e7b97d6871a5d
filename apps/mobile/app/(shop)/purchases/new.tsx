import { requirePermission } from '@/features/navigation/require-permission';
import { NewPurchaseScreen } from '@/features/purchases/NewPurchaseScreen';

export default requirePermission('purchase', NewPurchaseScreen);
