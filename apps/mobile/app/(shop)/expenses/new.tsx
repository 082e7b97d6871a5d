import { requirePermission } from '@/features/navigation/require-permission';
import { NewExpenseScreen } from '@/features/expenses/NewExpenseScreen';

export default requirePermission('owner', NewExpenseScreen);
