import { requirePermission } from '@/features/navigation/require-permission';
import { ProductEditScreen } from '@/features/products/ProductEditScreen';

export default requirePermission('manageProducts', ProductEditScreen);
