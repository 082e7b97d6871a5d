import { requirePermission } from '@/features/navigation/require-permission';
import { PurchasesScreen } from '@/features/purchases/PurchasesScreen';

export default requirePermission('purchase', PurchasesScreen);
