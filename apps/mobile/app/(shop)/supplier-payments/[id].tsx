export { SupplierPaymentScreen as default } from '@/features/suppliers/SupplierPaymentScreen';
