import { requirePermission } from '@/features/navigation/require-permission';
import { ExpensesScreen } from '@/features/expenses/ExpensesScreen';

export default requirePermission('owner', ExpensesScreen);
