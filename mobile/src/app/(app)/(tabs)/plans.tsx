export { PlanListScreen as default } from '@/features/plan-list/plan-list-screen';
