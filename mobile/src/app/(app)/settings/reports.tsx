export { ReportsScreen as default } from '@/features/settings/reports-screen';
