import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { get as getNativeCredential } from 'react-native-passkeys';

import { DownloadError } from '@/platform/files/types';
import { passkeyService } from '@/platform/passkeys/passkey-service';
import { planModule } from '@/sync/plans/plan-module';
import { reportsModule } from '@/sync/reports-module';

import { renderApp, TEST_PROFILE } from '../../support/render-app';

jest.mock('react-native-passkeys', () => ({ get: jest.fn() }));

const FRIEND = {
  userId: '00000000-0000-4000-8000-0000000000b2',
  publicId: 'BEN23456',
  displayName: 'Ben',
  avatarUrl: null,
};

function createUnsentPlan(account) {
  return account.getModule(planModule).createPlan({ title: 'Ridge weekend', checkpoints: [] });
}

it('signs in with a mailed code and asks a new user for a display name', async () => {
  await renderApp('/', {
    isSignedIn: false,
    responses: {
      'POST /auth/code': undefined,
      'POST /auth/verify': { token: 'new-token', profile: { ...TEST_PROFILE, hasDisplayName: false } },
    },
  });
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'ana@waypact.test');
  fireEvent.press(screen.getByText('Send code'));
  fireEvent.changeText(await screen.findByLabelText('Code'), '123 456');
  expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
});

it('explains a missing passkey, and signs in with one that exists', async () => {
  const { services, session } = await renderApp('/', {
    isSignedIn: false,
    responses: {
      'POST /auth/passkey/options': { challenge: 'abc' },
      'POST /auth/passkey': { token: 'new-token', profile: TEST_PROFILE },
    },
  });
  services.passkeys.getCredential.mockResolvedValueOnce('missing');
  fireEvent.press(await screen.findByText('Sign in with a passkey'));
  expect(await screen.findByText(/^This device has no Waypact passkey/)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Sign in with a passkey'));
  await waitFor(() => expect(session.store.getState().account?.userId).toBe(TEST_PROFILE.id));
});

it.each([
  ['User cancelled the passkey interaction', 'cancelled'],
  ['UserCancelled', 'cancelled'],
  ['NoCredentials', 'missing'],
  ['DomError: InvalidStateError - excluded', 'duplicate'],
])('maps the native passkey error %j to %s', async (message, expectedRefusal) => {
  getNativeCredential.mockRejectedValue(new Error(message));
  expect(await passkeyService.getCredential({})).toBe(expectedRefusal);
});

it('changes preferences, and keeps a typed name when its save fails', async () => {
  const { preferences } = await renderApp('/settings');
  expect(await screen.findByText('ANA2-3456')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Imperial'));
  fireEvent(screen.getByLabelText('Invitations'), 'valueChange', false);
  expect(preferences.store.getState()).toMatchObject({ units: 'imperial', notifyOnInvitations: false });

  fireEvent.press(screen.getByLabelText('Edit profile'));
  fireEvent.changeText(screen.getByLabelText('Display name'), 'Ana Ruiz');
  fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByText(/^Can't reach Waypact/)).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Close'));
  expect(screen.getByText("Your new name hasn't been saved.")).toBeOnTheScreen();
});

it('lists unsent work before signing out', async () => {
  await renderApp('/settings', { prepareAccount: createUnsentPlan, responses: { 'POST /auth/logout': undefined } });
  fireEvent.press(await screen.findByText('Sign out'));
  expect(screen.getByText('• Changes to 1 plan')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Discard and sign out'));
  expect(await screen.findByText('Send code')).toBeOnTheScreen();
});

it('adds a passkey named after the device', async () => {
  const items = [];
  await renderApp('/settings/passkeys', {
    responses: {
      'GET /passkeys': () => ({ items: [...items] }),
      'POST /passkeys/options': { challenge: 'abc' },
      'POST /passkeys': ({ data }) =>
        items.push({ id: '1', name: JSON.parse(data).name, createdAt: TEST_PROFILE.createdAt }),
    },
  });
  fireEvent.press(await screen.findByText('Add a passkey'));
  expect(await screen.findByLabelText('Remove Test phone')).toBeOnTheScreen();
});

it('hides a target whose report is still in the outbox', async () => {
  const report = { targetType: 'profile', targetId: FRIEND.userId, reason: 'spam' };
  await renderApp('/settings/reports', {
    prepareAccount: (account) => account.getModule(reportsModule).submitReport(report),
  });
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Hide'));
  expect(await screen.findByText('Show')).toBeOnTheScreen();
});

it('requests the export with the session token, and explains a refusal', async () => {
  const { services } = await renderApp('/settings/privacy');
  services.files.shareRemoteFile.mockRejectedValue(new DownloadError('response has status 429', 429));
  fireEvent.press(await screen.findByText('Export my data'));
  expect(await screen.findByText(/^You've exported several times/)).toBeOnTheScreen();
  expect(services.files.shareRemoteFile.mock.calls[0][0]).toMatchObject({
    url: 'http://localhost/api/account/export',
    headers: { Authorization: expect.stringMatching(/^Bearer \S+$/) },
  });
});

it('lists owned plans, and deletes the account only after DELETE is typed', async () => {
  await renderApp('/settings/delete-account', {
    prepareAccount: createUnsentPlan,
    responses: { 'GET /plans': { items: [] }, 'DELETE /account': undefined },
  });
  expect(await screen.findByText('Ridge weekend')).toBeOnTheScreen();
  const getButton = () => screen.getByRole('button', { name: 'Delete my account' });
  expect(getButton()).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
  await waitFor(() => expect(getButton()).toBeEnabled());
  fireEvent.press(getButton());
  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
});

it.each([
  ['/settings/blocked', 'ID BEN2-3456'],
  ['/settings/about', 'SOS never contacts emergency services'],
  ['/unknown', 'Page not found'],
])('renders %s', async (path, expectedText) => {
  await renderApp(path, { responses: { 'GET /blocks': { items: [FRIEND] } } });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
