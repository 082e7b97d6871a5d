import { requirePermission } from '@/features/navigation/require-permission';
import { NewSupplierPaymentScreen } from '@/features/suppliers/NewSupplierPaymentScreen';

export default requirePermission('purchase', NewSupplierPaymentScreen);
