import { act, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, pressElement, setOnline } from '../../../test/actions';
import { createGlucometer } from '../../../test/bluetooth';
import { renderDevices } from '../../../test/deviceActions';
import { restartOnHealth } from '../../../test/readingActions';
import { BluetoothError } from '../../adapters/bluetooth';
import { navigationRef } from '../../navigation/navigationRef';

const SCAN_DURATION_MS = 15_000;

describe('Bluetooth state', () => {
  it('explains a denied permission', async () => {
    await renderDevices({ state: 'denied' });

    expect(screen.getByText(/needs Bluetooth only to find your meter/)).toBeVisible();
  });

  it('opens the system settings after a denial', async () => {
    const { adapters } = await renderDevices({ state: 'denied' });

    await pressButton('Open settings');

    expect(adapters.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['denied', 'Allow Bluetooth to use your meter'],
    ['off', 'Turn on Bluetooth'],
    ['unsupported', 'This phone can’t connect to meters'],
  ])('offers manual entry when it is %s', async (state, title) => {
    await renderDevices({ state });
    expect(screen.getByText(title)).toBeVisible();

    await pressButton('Add manually');

    expect(screen.getByText('Add reading')).toBeVisible();
  });

  it('starts the scan when Bluetooth is turned on', async () => {
    const { bluetooth } = await renderDevices({ state: 'off' });

    act(() => bluetooth.setState('on'));
    await advanceTime();

    expect(screen.getByText('FORA GD40')).toBeVisible();
  });
});

describe('scan', () => {
  it('can be repeated after finding nothing', async () => {
    const { bluetooth } = await renderDevices({ meters: [] });
    await advanceTime(SCAN_DURATION_MS);
    expect(screen.getByText('No meters found')).toBeVisible();
    bluetooth.setMeters([createGlucometer({})]);

    await pressButton('Scan again');

    expect(screen.getByText('FORA GD40')).toBeVisible();
  });

  it('stops when the screen closes', async () => {
    const { bluetooth } = await renderDevices();

    await pressButton('Back');

    expect(bluetooth.countOpenHandles()).toBe(0);
  });

  it('asks for location services when the phone requires them', async () => {
    const { bluetooth } = await renderDevices({ meters: [] });
    await advanceTime(SCAN_DURATION_MS);
    jest.spyOn(bluetooth, 'scan').mockImplementation((_onPeripheral, onError) => {
      onError(new BluetoothError('location_off', 'Location services are disabled'));
      return jest.fn();
    });

    await pressButton('Scan again');

    expect(screen.getByText('Turn on Location')).toBeVisible();
  });

  it.each([
    [/Add manually/, 'ReadingForm'],
    [/Import from another app/, 'Import'],
  ])('offers %s for a model that cannot sync', async (label, routeName) => {
    const peripheral = { id: 'peripheral-1', name: 'BG5S', serviceUuids: [] };
    await renderDevices({ meters: [{ peripheral, characteristics: [] }] });
    await pressButton('Options for BG5S');
    expect(screen.getByText('BG5S can’t sync')).toBeVisible();

    await pressButton(label);

    expect(navigationRef.getCurrentRoute().name).toBe(routeName);
  });
});

describe('pairing', () => {
  it('imports only the records of the chosen user number', async () => {
    const { devices, readings } = await renderDevices();

    await pressButton('Pair iHealth KD-926');
    await pressButton('User 2');

    expect(screen.getByText('4 readings of another user')).toBeVisible();
    expect(devices).toMatchObject([{ model: 'iHealth KD-926', user_number: 2 }]);
    expect(readings).toMatchObject([{ systolic: 142 }, { systolic: 138 }]);
  });

  it('saves nothing when the user number sheet is closed', async () => {
    const { devices } = await renderDevices();

    await pressButton('Pair iHealth KD-926');
    await pressButton('Close');

    expect(devices).toEqual([]);
  });

  it('reports a meter that left the range after the scan', async () => {
    const { bluetooth } = await renderDevices();
    bluetooth.setMeters([]);

    await pressButton('Pair FORA GD40');

    expect(screen.getByText('Your meter is out of reach')).toBeVisible();
  });

  it('survives a restart offline and uploads on reconnect', async () => {
    const { api, adapters, devices, readings } = await renderDevices();
    await setOnline(api, false);
    await pressButton('Pair FORA GD40');
    await restartOnHealth(adapters);
    expect(screen.getByText('5 waiting to upload')).toBeVisible();

    await pressButton('Measure with device');
    await setOnline(api, true);

    expect(screen.getByText('5 already imported')).toBeVisible();
    expect(devices).toMatchObject([{ model: 'FORA GD40' }]);
    expect(readings).toHaveLength(5);
  });

  it('keeps the readings of an unpaired device', async () => {
    const { devices, readings } = await renderDevices();
    await pressButton('Pair FORA GD40');

    await pressButton('Unpair FORA GD40');
    await pressElement(screen.getByLabelText('Unpair'));

    expect(screen.queryByText('Your devices')).toBeNull();
    expect(devices).toEqual([]);
    expect(readings).toHaveLength(5);
  });
});

describe('Measure with device', () => {
  it('waits for the only paired meter and shows its new value', async () => {
    const { bluetooth } = await renderDevices({ meters: [createGlucometer({})] });
    await pressButton('Pair FORA GD40');
    await pressButton('Back');
    bluetooth.setMeters([]);

    await pressButton('Measure with device');
    await advanceTime(30_000);
    expect(screen.getByText('Take your measurement now')).toBeVisible();
    bluetooth.setMeters([createGlucometer({ '2027-02-01T10:10': 118 })]);
    await advanceTime(4000);

    expect(screen.getByText('1 reading added')).toBeVisible();
    expect(screen.getByRole('button', { name: /^Glucose, 118 mg\/dL/ })).toBeVisible();
  });

  it('asks which of several paired meters to use', async () => {
    await renderDevices();
    await pressButton('Pair FORA GD40');
    await pressButton('Pair another meter');
    await pressButton('Pair iHealth Glucometer');
    await pressButton('Back');

    await pressButton('Measure with device');
    await pressButton(/^FORA GD40/);

    expect(screen.getByText('5 already imported')).toBeVisible();
  });
});
