export { HistoryScreen as default } from '@/features/plan-history/history-screen';
