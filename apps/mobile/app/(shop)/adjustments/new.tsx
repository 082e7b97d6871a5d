import { requirePermission } from '@/features/navigation/require-permission';
import { NewAdjustmentScreen } from '@/features/stock/adjustments/NewAdjustmentScreen';

export default requirePermission('manageProducts', NewAdjustmentScreen);
