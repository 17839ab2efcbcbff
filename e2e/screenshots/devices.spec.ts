import { createPatient } from '../../server/test/factories/users';
import { pressButton } from '../support/actions';
import { openDevices, reopenDevices, waitForText } from '../support/devices';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

// The simulated meters scan and transfer in real time.
test.slow();

async function captureState(page, text, name) {
  await waitForText(page, text);
  await captureScreen(page, `devices-${name}`);
}

test('pairing and sync', async ({ openApp, server }) => {
  const page = await openDevices(openApp, await createPatient(server));
  await captureState(page, 'iHealth KD-926', 'nearby');
  await pressButton(page, 'Pair iHealth KD-926');
  await captureState(page, 'Which user are you?', 'user-number');
  await pressButton(page, 'User 1');
  await captureState(page, '3 readings added', 'result');
  await pressButton(page, 'Pair another meter');
  await pressButton(page, 'Pair FORA P30 PLUS');
  await captureScreen(page, 'devices-pairing', { isLoading: true });
  await captureState(page, 'The connection was lost', 'interrupted');
  await pressButton(page, 'Pair another meter');
  await pressButton(page, 'Pair FORA 6 CONNECT');
  await captureState(page, /Reading ([6-9]\d|\d{3}) of 1,000/, 'progress');
  await pressButton(page, 'Cancel');
  await captureState(page, 'Sync stopped', 'cancelled');

  await reopenDevices(page, { meters: 'none' });
  await captureState(page, 'Which meter are you using?', 'choice');
  await pressButton(page.getByRole('dialog'), 'FORA 6 CONNECT');
  await captureState(page, 'Take your measurement now', 'measuring');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Sync now, FORA 6 CONNECT');
  await captureState(page, 'Your meter is out of reach', 'out-of-reach');
  await pressButton(page, 'Unpair FORA 6 CONNECT');
  await captureState(page, 'Unpair FORA 6 CONNECT?', 'unpair');
});

test('guidance', async ({ openApp, server }) => {
  const page = await openDevices(openApp, await createPatient(server), { meters: 'dangerous' });
  await pressButton(page, 'Pair FORA MD6');
  await captureState(page, 'Your blood sugar may be very high', 'hi');
  await pressButton(page, 'Pair another meter');
  await pressButton(page, 'Pair FORA GD40');
  await captureState(page, '1 reading added', 'low-wrong-clock');
});

test('no usable meter', async ({ openApp, server }) => {
  const page = await openDevices(openApp, await createPatient(server), { meters: 'none' });
  await captureState(page, 'Looking for your meter', 'scanning');
  await page.getByText('No meters found').waitFor({ timeout: 30_000 });
  await captureScreen(page, 'devices-none-found');

  await reopenDevices(page, { meters: 'no-profile' });
  await pressButton(page, 'Pair iHealth KD-723');
  await captureState(page, 'iHealth KD-723 can’t sync', 'unsupported-meter');
});

test('Bluetooth unavailable', async ({ openApp, server }) => {
  const page = await openDevices(openApp, await createPatient(server), { bluetooth: 'denied' });
  await captureState(page, 'Open settings', 'denied');
  await reopenDevices(page, { bluetooth: 'off' });
  await captureState(page, 'Turn on Bluetooth', 'off');
  await reopenDevices(page, { bluetooth: 'unsupported' });
  await captureState(page, 'can’t connect to meters', 'unsupported-phone');
});
