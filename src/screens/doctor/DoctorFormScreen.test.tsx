import { act, screen } from '@testing-library/react-native';
import { fillField, openScreen, pressButton } from '../../../test/actions';
import { buildDoctorUser } from '../../../test/factories/accounts';
import { renderApp } from '../../../test/renderApp';

async function renderForm() {
  const app = await renderApp({ user: buildDoctorUser() });
  await openScreen('EditProfile');
  return app;
}

it('saves the position that the doctor taps on the map', async () => {
  const { api, adapters } = await renderForm();
  await act(async () => adapters.MapView.mock.lastCall[0].onMapPress({ lat: 42.4, lng: -71.1 }));

  await pressButton('Save changes');

  expect(api.getRequests('PUT /me/doctor-profile')).toMatchObject([
    { body: { lat: 42.4, lng: -71.1 } },
  ]);
});

it.each([
  { answer: 'Save anyway', requestCount: 1 },
  { answer: 'Cancel', requestCount: 0 },
])('sends $requestCount name changes after "$answer"', async ({ answer, requestCount }) => {
  const { api } = await renderForm();
  await fillField('Full name', 'Dr. Amara Bell');
  await pressButton('Save changes');

  await pressButton(answer);

  expect(api.getRequests('PATCH /me')).toHaveLength(requestCount);
});

it('rejects a fee with a separator instead of misreading it', async () => {
  await renderForm();
  await fillField('Fee for a visit', '1.200');

  await pressButton('Save changes');

  expect(screen.getByText(/Enter a whole amount/)).toBeVisible();
});
