import { screen } from '@testing-library/react-native';
import { fillField, openScreen, pressButton, pressElement } from '../../../test/actions';
import { buildPatient } from '../../../test/factories/accounts';
import { renderApp } from '../../../test/renderApp';

jest.mock('../../utils/locale', () => ({
  ...jest.requireActual('../../utils/locale'),
  phoneLocale: { languageTag: 'en-AU', regionCode: 'AU' },
}));

async function renderForm() {
  const app = await renderApp();
  await openScreen('EditProfile');
  return app;
}

it('saves chosen and typed conditions together', async () => {
  const { api } = await renderForm();
  await pressElement(screen.getByRole('checkbox', { name: 'Hypertension' }));
  await fillField('Other conditions', 'Asthma, Gout,');

  await pressButton('Save changes');

  expect(api.getRequests('PATCH /me')[0].body.conditions).toEqual([
    'Hypertension',
    'Asthma',
    'Gout',
  ]);
});

it("preselects the glucose units of the phone's region during setup", async () => {
  const { api } = await renderApp({ user: buildPatient({ role: null }) });
  await pressButton(/Patient or family member/);

  await pressButton('Save and continue');

  expect(api.getRequests('PATCH /me')[0].body.units).toBe('mmol');
});

it('keeps the glucose units of an existing account', async () => {
  const { api } = await renderForm();

  await pressButton('Save changes');

  expect(api.getRequests('PATCH /me')[0].body.units).toBe('mgdl');
});

it('closes after saving, without the discard prompt', async () => {
  await renderForm();
  await fillField('Full name', 'Maria Lane');

  await pressButton('Save changes');

  expect(screen.getByText('Find a doctor')).toBeVisible();
});

it('rejects a two-digit year', async () => {
  await renderForm();
  await fillField('Year of birth', '58');

  await pressButton('Save changes');

  expect(screen.getByText('Enter the year with four digits, like 1958')).toBeVisible();
});

it('keeps the typed values when saving fails', async () => {
  const { api } = await renderForm();
  await fillField('Full name', 'Maria Lane');
  api.failure = 'offline';

  await pressButton('Save changes');

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Maria Lane');
});

it('asks before discarding changes', async () => {
  await renderForm();
  await fillField('Full name', 'Maria Lane');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('closes when the user confirms discarding', async () => {
  await renderForm();
  await fillField('Full name', 'Maria Lane');
  await pressButton('Back');

  await pressButton('Discard');

  expect(screen.getByText('Find a doctor')).toBeVisible();
});
