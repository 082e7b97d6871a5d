import { requirePermission } from '@/features/navigation/require-permission';
import { StockTakeScreen } from '@/features/stock/stock-take/StockTakeScreen';

export default requirePermission('manageProducts', StockTakeScreen);
