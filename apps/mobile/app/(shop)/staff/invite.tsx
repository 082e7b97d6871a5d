import { requirePermission } from '@/features/navigation/require-permission';
import { InviteScreen } from '@/features/staff/InviteScreen';

export default requirePermission('owner', InviteScreen);
