import { requirePermission } from '@/features/navigation/require-permission';
import { HeldChangesScreen } from '@/features/held-changes/HeldChangesScreen';

export default requirePermission('owner', HeldChangesScreen);
