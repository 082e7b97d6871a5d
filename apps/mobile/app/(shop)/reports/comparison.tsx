export { ComparisonScreen as default } from '@/features/reports/ComparisonScreen';
