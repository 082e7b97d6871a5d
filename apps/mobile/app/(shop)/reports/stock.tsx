export { StockReportScreen as default } from '@/features/reports/StockReportScreen';
