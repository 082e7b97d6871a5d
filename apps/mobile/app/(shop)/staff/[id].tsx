import { requirePermission } from '@/features/navigation/require-permission';
import { MemberScreen } from '@/features/staff/MemberScreen';

export default requirePermission('owner', MemberScreen);
