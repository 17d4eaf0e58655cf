import { expect, it, onTestFinished } from 'vitest';

import { DEMO_PLACES } from '../server/demo-region/places';
import { ensureSeedData } from '../server/seed';
import { createLoginClients } from '../server/test-logins';
import { listTestPositions } from '../testing/test-group-trips';
import { startTestServer } from '../testing/test-server';

it('gives each test login a plan in every role, an invitation and a walkable trip, once', async () => {
  const server = await startTestServer({ hasRegion: true });
  onTestFinished(() => server.close());
  await ensureSeedData(server.context, server.origin, DEMO_PLACES.townSquare);
  const users = await createLoginClients(server.context, server.origin);
  // A second seed would end these sessions.
  await ensureSeedData(server.context, server.origin, DEMO_PLACES.townSquare);

  for (const user of users) {
    const listItems = async (path) => (await user.requestBody('GET', path)).items;
    const plans = await listItems('/plans');
    const roles = plans.map(({ members }) => members.find(({ userId }) => userId === user.id).role);
    expect(roles.sort()).toEqual(['edit', 'owner', 'owner', 'view']);
    expect(await listTestPositions(user, plans.find(({ status }) => status === 'active').id)).toHaveLength(2);
    expect(await listItems('/invitations')).toHaveLength(1);
    const [trip] = await listItems('/trips');
    expect(trip.distanceM).toBeGreaterThan(1000);
    expect(trip.distanceM).toBeLessThan(5000);
  }
});
