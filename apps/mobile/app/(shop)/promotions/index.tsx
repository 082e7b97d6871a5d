import { requirePermission } from '@/features/navigation/require-permission';
import { PromotionsScreen } from '@/features/promotions/PromotionsScreen';

export default requirePermission('promotions', PromotionsScreen);
