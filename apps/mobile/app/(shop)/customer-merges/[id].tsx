export { MergeScreen as default } from '@/features/customers/MergeScreen';
