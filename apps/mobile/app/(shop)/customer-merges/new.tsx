import { requirePermission } from '@/features/navigation/require-permission';
import { NewMergeScreen } from '@/features/customers/NewMergeScreen';

export default requirePermission('owner', NewMergeScreen);
