import { requirePermission } from '@/features/navigation/require-permission';
import { ReturnSourceScreen } from '@/features/purchase-returns/ReturnSourceScreen';

export default requirePermission('purchase', ReturnSourceScreen);
