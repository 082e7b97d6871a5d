export { SalesGroupsScreen as default } from '@/features/reports/SalesGroupsScreen';
