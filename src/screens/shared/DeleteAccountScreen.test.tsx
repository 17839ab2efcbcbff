import { screen } from '@testing-library/react-native';
import { advanceTime, openTab, pressButton } from '../../../test/actions';
import { buildPatient } from '../../../test/factories/accounts';
import { buildReading } from '../../../test/factories/readings';
import { addGlucose, renderHealth, restartOnHealth } from '../../../test/readingActions';
import { listStoredTexts } from '../../../test/storage';
import { getUserKey, writeStoredValue } from '../../utils/storage';

const USER_ID = buildPatient().id;

/** The phone holds cached readings and one that cannot be uploaded. */
async function renderDeletion() {
  const app = await renderHealth({ readings: [buildReading()] });
  app.api.setError('POST /readings/batch', 503, 'database_unavailable');
  await addGlucose('104');
  await openTab('Account');
  await pressButton('Delete account');
  return app;
}

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressButton('Delete for good');
}

async function confirmDeletionWithoutResponse(api) {
  api.failure = 'offline';
  await confirmDeletion();
  api.failure = undefined;
}

it('offers the export first', async () => {
  await renderDeletion();

  expect(screen.getByRole('button', { name: /Export readings as CSV/ })).toBeVisible();
});

it('sends no request when the confirmation is declined', async () => {
  const { api } = await renderDeletion();

  await pressButton('Delete my account');
  await pressButton('Keep my account');

  expect(api.getRequests('DELETE /me')).toEqual([]);
});

it("signs out and leaves only other users' data on the phone", async () => {
  await renderDeletion();
  await writeStoredValue(getUserKey('other-user', 'value'), 1);

  await confirmDeletion();

  expect(screen.getByLabelText('E-mail')).toBeVisible();
  expect(await listStoredTexts('user')).toEqual(['1']);
});

it('stores nothing from an upload response that arrives after the deletion', async () => {
  const { api } = await renderDeletion();
  let sendResponse;
  api.setHandler('POST /readings/batch', () => new Promise((resolve) => (sendResponse = resolve)));
  await advanceTime(10_000);
  await confirmDeletion();

  sendResponse({ results: [{ status: 'rejected' }] });
  await advanceTime();

  expect(await listStoredTexts(USER_ID)).toEqual([]);
});

describe('after a request without a response', () => {
  it('clears the phone when the retry gets 401', async () => {
    const { api } = await renderDeletion();
    await confirmDeletionWithoutResponse(api);
    api.setError('DELETE /me', 401, 'unauthenticated');

    await confirmDeletion();

    expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
    expect(await listStoredTexts(USER_ID)).toEqual([]);
  });

  it('clears the phone when a poll gets 401', async () => {
    const { api } = await renderDeletion();
    await confirmDeletionWithoutResponse(api);
    api.setError('GET /notifications', 401, 'unauthenticated');

    await advanceTime(15_000);

    expect(await listStoredTexts(USER_ID)).toEqual([]);
  });

  it('keeps unsent readings at a later 401 if the account still existed in between', async () => {
    const { api, adapters } = await renderDeletion();
    await confirmDeletionWithoutResponse(api);
    await restartOnHealth(adapters);
    api.setError('GET /notifications', 401, 'unauthenticated');

    await advanceTime(15_000);

    expect(screen.getByLabelText('E-mail')).toBeVisible();
    expect(await listStoredTexts('upload-queue')).toHaveLength(1);
  });
});
