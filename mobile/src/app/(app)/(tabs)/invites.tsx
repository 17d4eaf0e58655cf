export { InboxScreen as default } from '@/features/invitations/inbox-screen';
