import { requirePermission } from '@/features/navigation/require-permission';
import { ShopSettingsScreen } from '@/features/settings/ShopSettingsScreen';

export default requirePermission('owner', ShopSettingsScreen);
