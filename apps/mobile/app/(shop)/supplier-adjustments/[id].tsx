export { SupplierAdjustmentScreen as default } from '@/features/suppliers/SupplierAdjustmentScreen';
