export { redirectSystemPath } from '@/features/invitations/invite-links';
