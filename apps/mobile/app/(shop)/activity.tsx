import { requirePermission } from '@/features/navigation/require-permission';
import { ActivityScreen } from '@/features/activity/ActivityScreen';

export default requirePermission('owner', ActivityScreen);
