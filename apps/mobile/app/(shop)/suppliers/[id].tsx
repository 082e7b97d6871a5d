export { SupplierScreen as default } from '@/features/suppliers/SupplierScreen';
