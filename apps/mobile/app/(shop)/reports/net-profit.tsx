import { requirePermission } from '@/features/navigation/require-permission';
import { NetProfitScreen } from '@/features/reports/NetProfitScreen';

export default requirePermission('viewCost', NetProfitScreen);
