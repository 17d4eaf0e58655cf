export { AchievementScreen as default } from '@/features/achievement/achievement-screen';
