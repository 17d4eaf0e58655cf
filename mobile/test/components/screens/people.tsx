import { AxiosError } from 'axios';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform, Share } from 'react-native';

import {
  extractInvitationToken,
  readPendingToken,
  redirectSystemPath,
  storePendingToken,
} from '@/features/invitations/invite-links';
import { linkSharing } from '@/platform/link-sharing/link-sharing';
import { planModule } from '@/sync/plans/plan-module';

import { createMemoryServices } from '../../support/memory-services';
import { ANA, BEN, createPlan, PLAN_ID, renderWithPlan } from '../../support/plan-fixture';
import { pressControl, renderApp, TEST_PROFILE } from '../../support/render-app';

const TOKEN = 'Ab-_'.repeat(8);
const PEOPLE_URL = `/plans/${PLAN_ID}?section=people`;
const INVITATION = {
  id: '00000000-0000-4000-8000-0000000000e1',
  planId: PLAN_ID,
  fromId: BEN.userId,
  toId: ANA.userId,
  role: 'view',
  state: 'pending',
  expiresAt: new Date(Date.now() + 7 * 86_400_000).toISOString(),
  title: 'Ridge weekend',
  ownerName: 'Ben',
};
const QR_INVITATION = { ...INVITATION, fromId: ANA.userId, toId: null, token: TOKEN };

function createErrorResponse(status, code) {
  return (config) => {
    const response = { status, headers: { 'content-type': 'application/json' }, data: { error: { code } } };
    throw new AxiosError(code, undefined, config, undefined, response);
  };
}

describe('Plans', () => {
  it('lists the plan in progress with its role, and marks a draft that is unsaved or needs review', async () => {
    const plan = createPlan('edit', { status: 'active', startedAt: new Date().toISOString() });
    const { account } = await renderWithPlan('/plans', plan);
    expect(await screen.findByText('Open group trip')).toBeOnTheScreen();
    expect(screen.getByText('2 checkpoints · 2 people')).toBeOnTheScreen();
    expect(screen.getByText('Can edit')).toBeOnTheScreen();
    await act(() => account.getModule(planModule).updateDraft(PLAN_ID, (content) => ({ ...content, checkpoints: [] })));
    expect(await screen.findByText('Unsaved changes')).toBeOnTheScreen();
    const checkpoints = [{ ...plan.checkpoints[0], name: 'Boat house' }];
    await act(() => account.getModule(planModule).storePlan({ ...plan, version: 2, checkpoints }));
    expect(await screen.findByText('Needs review')).toBeOnTheScreen();
  });

  it('counts a hidden plan in place of its card, and marks a plan that awaits the connection', async () => {
    const { account } = await renderWithPlan('/plans', createPlan('view'), {
      responses: { 'GET /reports': { items: [{ targetType: 'plan', targetId: PLAN_ID, isHidden: true }] } },
    });
    expect(await screen.findByText(/^1 plan is hidden/)).toBeOnTheScreen();
    expect(screen.queryByText('Ridge weekend')).toBeNull();
    await act(() => account.getModule(planModule).createPlan({ title: 'Lake day', checkpoints: [] }));
    expect(await screen.findByText('Waiting for connection')).toBeOnTheScreen();
  });

  it('creates a plan from the empty state, and refuses a blank title', async () => {
    const { account } = await renderApp('/plans', { responses: { 'GET /plans': { items: [] } } });
    await pressControl('Create plan');
    fireEvent.changeText(screen.getByLabelText('Title'), '  ');
    expect(await screen.findByText('Enter a title of up to 60 characters.')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Title'), ' Lake day ');
    await pressControl('Create');
    await screen.findByRole('tab', { name: 'People' });
    expect(Object.values(account.getModule(planModule).store.getState().plans)).toMatchObject([{ title: 'Lake day' }]);
  });
});

describe('People', () => {
  const responses = { [`GET /plans/${PLAN_ID}/invitations`]: { items: [QR_INVITATION] } };

  it('encodes only the token in the QR code, and shares it as a fragment', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderWithPlan(PEOPLE_URL, createPlan('owner'), { responses, services: { linkSharing } });
    await pressControl('Share link');
    await waitFor(() => expect(screen.UNSAFE_getAllByProps({ value: TOKEN })).not.toHaveLength(0));
    const expectedContent = { [Platform.OS === 'ios' ? 'url' : 'message']: `http://localhost/join#${TOKEN}` };
    await waitFor(() => expect(shareSpy).toHaveBeenCalledWith(expectedContent));
    expect(screen.getByText("Hasn't received the latest version")).toBeOnTheScreen();
  });

  it('keeps the role when a demotion does not reach the server, and says so outside the row too', async () => {
    await renderWithPlan(PEOPLE_URL, createPlan('owner'), { responses });
    fireEvent.press(await screen.findByText('Ben'));
    fireEvent.press(screen.getAllByRole('radio', { name: /View only/ }).at(-1));
    expect(await screen.findByText(/the change isn't confirmed/)).toBeOnTheScreen();
    expect(screen.getAllByRole('radio', { name: /Can edit/ }).at(-1)).toBeChecked();
    fireEvent.press(screen.getByText('Ben'));
    expect(screen.getByText("The change to Ben's role isn't confirmed.")).toBeOnTheScreen();
  });

  it('reports no revoked QR code when the member left before the removal', async () => {
    const removalRoute = `DELETE /plans/${PLAN_ID}/members/${BEN.userId}`;
    await renderWithPlan(PEOPLE_URL, createPlan('owner'), {
      responses: { ...responses, [removalRoute]: createErrorResponse(404, 'user_not_found') },
    });
    for (const label of ['Ben', 'Remove from plan', 'Remove']) fireEvent.press(await screen.findByText(label));
    expect(await screen.findByText('Ben is no longer in the plan.')).toBeOnTheScreen();
  });

  it("removes the owner's controls and the stored QR token after a transfer", async () => {
    const entries = new Map();
    const readStorage = () => [...entries.values()].join();
    await renderWithPlan(PEOPLE_URL, createPlan('owner'), {
      responses: { ...responses, [`POST /plans/${PLAN_ID}/transfer`]: createPlan('edit', { stateVersion: 2 }) },
      services: createMemoryServices('http://localhost', entries),
    });
    await waitFor(() => expect(readStorage()).toContain(TOKEN));
    fireEvent.press(await screen.findByText('Ben'));
    await pressControl('Make owner');
    await pressControl('Transfer ownership');
    expect(await screen.findByText('Only the owner, Ben, can invite people or change roles.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('User ID')).toBeNull();
    expect(screen.queryByText('Remove from plan')).toBeNull();
    await waitFor(() => expect(readStorage()).not.toContain(TOKEN));
  });

  it('leaves a plan and returns to the list', async () => {
    const { account } = await renderWithPlan(PEOPLE_URL, createPlan('view'), {
      responses: { [`DELETE /plans/${PLAN_ID}/members/${ANA.userId}`]: undefined },
    });
    await pressControl('Leave plan');
    await pressControl('Leave');
    expect(await screen.findByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
    expect(account.getModule(planModule).store.getState().plans).toEqual({});
  });
});

describe('Invites', () => {
  it('counts the unexpired invitations, and removes a declined one', async () => {
    let items = [INVITATION, { ...INVITATION, id: PLAN_ID, expiresAt: TEST_PROFILE.createdAt }];
    await renderApp('/invites', {
      responses: {
        'GET /invitations': () => ({ items }),
        [`POST /invitations/${INVITATION.id}/decline`]: () => void (items = []),
      },
    });
    expect(await screen.findByLabelText('Invites, 1 pending')).toBeOnTheScreen();
    expect(await screen.findByText('Expires in 7 days')).toBeOnTheScreen();
    await pressControl('Decline');
    expect(await screen.findByText('No invitations')).toBeOnTheScreen();
  });

  it('fetches the inbox again after a failed request', async () => {
    const responses = {};
    await renderApp('/invites', { responses });
    await screen.findByText('Retry');
    responses['GET /invitations'] = { items: [INVITATION] };
    await act(() => jest.advanceTimersByTimeAsync(5000));
    expect(await screen.findByText('Ben invited you')).toBeOnTheScreen();
  });

  it('explains an unrelated code without sending it, previews a token, and explains an expired one', async () => {
    const previewInvitation = jest.fn(() => ({ title: 'Ridge weekend', ownerName: 'Ben', role: 'edit' }));
    await renderApp('/scan', { responses: { 'POST /invitations/preview': previewInvitation } });
    const camera = await screen.findByTestId('camera-view');
    fireEvent(camera, 'barcodeScanned', { data: 'WIFI:S:Lake hut;P:secret;;' });
    expect(await screen.findByText(/isn't a Waypact invitation/)).toBeOnTheScreen();
    expect(previewInvitation).not.toHaveBeenCalled();
    fireEvent(camera, 'barcodeScanned', { data: TOKEN });
    expect(await screen.findByText('Ben invites you to')).toBeOnTheScreen();
    expect(screen.queryByTestId('camera-view')).toBeNull();

    previewInvitation.mockImplementation(createErrorResponse(409, 'invitation_expired'));
    for (const label of ['Not now', 'Scan again']) fireEvent.press(await screen.findByText(label));
    fireEvent(await screen.findByTestId('camera-view'), 'barcodeScanned', { data: TOKEN.toUpperCase() });
    expect(await screen.findByText(/This invitation has expired/)).toBeOnTheScreen();
  });

  it('explains a denied camera and offers the system settings', async () => {
    await renderApp('/scan', { services: { qrScanner: { prepareScanner: async () => 'denied' } } });
    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
    expect(screen.getByText('Open settings')).toBeOnTheScreen();
  });
});

describe('invite links', () => {
  const responses = { 'POST /invitations/preview': { title: 'Ridge weekend', ownerName: 'Ben', role: 'view' } };

  it('offers the invitation after signing in', async () => {
    const { session } = await renderApp(`/join#${TOKEN}`, { isSignedIn: false, responses });
    await screen.findByLabelText('E-mail');
    await act(() => session.startSession({ token: 'test-token', profile: TEST_PROFILE }));
    expect(await screen.findByText('Ben invites you to')).toBeOnTheScreen();
  });

  it('offers the invitation in a running app, and forgets it once dismissed', async () => {
    const { services } = await renderApp('/invites', { responses });
    await screen.findByText('Scan QR');
    act(() => router.navigate(`/join#${TOKEN}`));
    await pressControl('Not now');
    expect(screen.getAllByLabelText('Invites', { includeHiddenElements: true })).toHaveLength(1);
    expect(await readPendingToken(services.storage)).toBeUndefined();
  });

  it('explains a truncated link', async () => {
    await renderApp(`/join#${TOKEN.slice(1)}`, { isSignedIn: false });
    expect(await screen.findByText('This link is incomplete')).toBeOnTheScreen();
  });

  it('forgets a link 30 minutes after it was opened', async () => {
    const { storage } = createMemoryServices('http://localhost');
    jest.useFakeTimers();
    await storePendingToken(storage, TOKEN);
    jest.setSystemTime(Date.now() + 30 * 60_000);
    expect(await readPendingToken(storage)).toBeUndefined();
  });

  it.each(['https://trips.example.org/join', 'waypact://join', 'waypact:///join'])(
    'keeps the fragment of %s',
    (url) => {
      expect(redirectSystemPath({ path: `${url}#${TOKEN}` })).toBe(`/join#${TOKEN}`);
      expect(extractInvitationToken(` ${url}#${TOKEN}\n`)).toBe(TOKEN);
      expect(extractInvitationToken(`Come along! (${url}#${TOKEN}).`)).toBe(TOKEN);
    },
  );

  it.each(['', '#', 'waypact://plans', `https://trips.example.org/menu?a=%#${TOKEN}`])('ignores %j', (url) => {
    expect(redirectSystemPath({ path: url })).toBe(url);
    expect(extractInvitationToken(url)).toBeUndefined();
  });
});
