import { requirePermission } from '@/features/navigation/require-permission';
import { CustomerEditScreen } from '@/features/customers/CustomerEditScreen';

export default requirePermission('manageCustomers', CustomerEditScreen);
