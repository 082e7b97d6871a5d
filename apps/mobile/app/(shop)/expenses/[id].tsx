import { requirePermission } from '@/features/navigation/require-permission';
import { ExpenseScreen } from '@/features/expenses/ExpenseScreen';

export default requirePermission('viewProfit', ExpenseScreen);
