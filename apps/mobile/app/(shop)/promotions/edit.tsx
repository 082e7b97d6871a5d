import { requirePermission } from '@/features/navigation/require-permission';
import { PromotionEditScreen } from '@/features/promotions/PromotionEditScreen';

export default requirePermission('promotions', PromotionEditScreen);
