import { requirePermission } from '@/features/navigation/require-permission';
import { SuppliersScreen } from '@/features/suppliers/SuppliersScreen';

export default requirePermission('purchase', SuppliersScreen);
