import { requirePermission } from '@/features/navigation/require-permission';
import { StaffScreen } from '@/features/staff/StaffScreen';

export default requirePermission('owner', StaffScreen);
