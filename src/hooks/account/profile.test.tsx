import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/actions';
import { buildDoctorUser } from '../../../test/factories/accounts';
import { renderApp } from '../../../test/renderApp';

it('removes the verification banner within 15 s of the verification', async () => {
  const { api } = await renderApp({ user: buildDoctorUser({ verified: false }) });
  const banner = screen.getByText('We’re verifying your profile');
  api.setHandler('GET /me', () => buildDoctorUser({ verified: true }));

  await advanceTime(15_000);

  expect(banner).not.toBeOnTheScreen();
});
