import { requirePermission } from '@/features/navigation/require-permission';
import { SupplierEditScreen } from '@/features/suppliers/SupplierEditScreen';

export default requirePermission('purchase', SupplierEditScreen);
