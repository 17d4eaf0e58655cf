import type { Account } from './account';

export const INVITATIONS_QUERY_KEY = ['invitations'];

/** Keeps the received and the sent invitations current. */
export function invitationModule({ connection, queryClient }: Account): void {
  connection.addEventListener('invitation:updated', () => {
    void queryClient.invalidateQueries({ queryKey: INVITATIONS_QUERY_KEY });
  });
}
