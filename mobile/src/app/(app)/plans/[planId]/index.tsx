export { PlanScreen as default } from '@/features/plan-editor/plan-screen';
