import { requirePermission } from '@/features/navigation/require-permission';
import { NewAdjustmentScreen } from '@/features/repayments/NewAdjustmentScreen';

export default requirePermission('voidSale', NewAdjustmentScreen);
