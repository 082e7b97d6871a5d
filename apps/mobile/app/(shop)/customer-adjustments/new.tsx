import { requirePermission } from '@/features/navigation/require-permission';
import { NewCustomerAdjustmentScreen } from '@/features/repayments/NewCustomerAdjustmentScreen';

export default requirePermission('voidSale', NewCustomerAdjustmentScreen);
