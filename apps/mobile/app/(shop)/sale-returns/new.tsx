import { requirePermission } from '@/features/navigation/require-permission';
import { NewSaleReturnScreen } from '@/features/sale-returns/NewSaleReturnScreen';

export default requirePermission('voidSale', NewSaleReturnScreen);
