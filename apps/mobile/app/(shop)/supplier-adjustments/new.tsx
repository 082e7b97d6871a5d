import { requirePermission } from '@/features/navigation/require-permission';
import { NewSupplierAdjustmentScreen } from '@/features/suppliers/NewSupplierAdjustmentScreen';

export default requirePermission('purchase', NewSupplierAdjustmentScreen);
