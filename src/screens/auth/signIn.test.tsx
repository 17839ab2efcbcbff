import { screen } from '@testing-library/react-native';
import { advanceTime, fillField, pressButton } from '../../../test/actions';
import { buildPatient } from '../../../test/factories/accounts';
import { renderApp } from '../../../test/renderApp';

const LOGIN_LINK = 'wellnear://sign-in?token=abc-123';

async function submitEmail() {
  await fillField('E-mail', ' maria@example.com ');
  await pressButton('Send code');
}

describe('e-mail form', () => {
  it("shows the server's field message", async () => {
    const { api } = await renderApp({ user: null });
    api.setError('POST /auth/request', 422, 'invalid_input', { email: 'Check the address' });

    await submitEmail();

    expect(screen.getByText('Check the address')).toBeVisible();
  });

  it('shows the offline message', async () => {
    const { api } = await renderApp({ user: null });
    api.failure = 'offline';

    await submitEmail();

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  });
});

describe('login code', () => {
  it('submits the digits of pasted text', async () => {
    const { api } = await renderApp({ user: null });
    await submitEmail();

    await fillField('6-digit code', '482 913 is your Wellnear code');

    expect(api.getRequests('POST /auth/verify')).toMatchObject([
      { body: { email: 'maria@example.com', code: '482913' } },
    ]);
  });

  it('opens Home for a user with a profile', async () => {
    await renderApp({ user: null });
    await submitEmail();

    await fillField('6-digit code', '482913');

    expect(screen.getByText('Find a doctor')).toBeVisible();
  });

  it('explains a wrong code', async () => {
    const { api } = await renderApp({ user: null });
    api.setError('POST /auth/verify', 422, 'invalid_login_code');
    await submitEmail();

    await fillField('6-digit code', '000000');

    expect(screen.getByText(/That code is wrong/)).toBeVisible();
  });

  it('is kept for a retry while offline', async () => {
    const { api } = await renderApp({ user: null });
    await submitEmail();
    api.failure = 'offline';
    await fillField('6-digit code', '482913');

    api.failure = undefined;
    await pressButton('Try again');

    expect(screen.getByText('Find a doctor')).toBeVisible();
  });

  it('can be requested again after 30 s', async () => {
    const { api } = await renderApp({ user: null });
    await submitEmail();
    await advanceTime(30_000);

    await pressButton('Send a new code');

    expect(api.getRequests('POST /auth/request')).toHaveLength(2);
  });
});

describe('login link', () => {
  it('signs in on a cold start', async () => {
    const { api } = await renderApp({ user: null, initialUrl: LOGIN_LINK });

    expect(api.getRequests('POST /auth/verify')).toMatchObject([
      { body: { link_token: 'abc-123' } },
    ]);
    expect(screen.getByText('Find a doctor')).toBeVisible();
  });

  it('is ignored while a user is signed in', async () => {
    const { api } = await renderApp({ initialUrl: LOGIN_LINK });

    expect(api.getRequests('POST /auth/verify')).toEqual([]);
  });
});

describe('role choice', () => {
  it.each([null, 'doctor'])('opens for a user with role %s and no profile', async (role) => {
    await renderApp({ user: buildPatient({ role }) });

    expect(screen.getByText('Welcome to Wellnear')).toBeVisible();
  });
});
