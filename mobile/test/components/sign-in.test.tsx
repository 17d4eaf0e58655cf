import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp, TEST_PROFILE } from '../support/render-app';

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
