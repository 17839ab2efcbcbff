import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { createDemoMeters } from '../../../dev/bluetooth/demoMeters';
import { createForaMeter, createForaPressureRecord } from '../../../dev/bluetooth/foraMeter';
import { advanceTime, pressButton, pressElement, setOnline } from '../../../test/actions';
import { createGlucometer } from '../../../test/bluetooth';
import { renderDevices } from '../../../test/deviceActions';
import { addGlucose, deleteReading, listRowLabels } from '../../../test/readingActions';
import { setTimeZone } from '../../../test/timeZone';

const HISTORY = { '2027-01-31T08:00': 104, '2027-01-31T13:00': 151, '2027-01-31T19:00': 104 };

async function syncGlucometer(valuesByTime, options?) {
  const app = await renderDevices({ meters: [createGlucometer(valuesByTime, options)] });
  await pressButton('Pair FORA GD40');
  return app;
}

async function unpairGlucometer() {
  await pressButton('Unpair FORA GD40');
  await pressElement(screen.getByLabelText('Unpair'));
}

/** The second phone has no stored data, and sees `meter` under another `ble_id`. */
async function switchToSecondPhone(meter, serverData) {
  screen.unmount();
  await AsyncStorage.clear();
  const peripheral = { ...meter.peripheral, id: 'second-phone-id' };
  await renderDevices({ meters: [{ ...meter, peripheral }] }, serverData);
  await advanceTime(4000);
}

describe('result', () => {
  it('counts added, already imported and skipped records', async () => {
    const { bluetooth, readings } = await renderDevices({ meters: createDemoMeters(1) });
    await pressButton('Pair FORA GD40');
    bluetooth.setMeters(createDemoMeters());

    await pressButton('Sync now, FORA GD40');

    expect(screen.getByText('4 readings added')).toBeVisible();
    expect(screen.getByText('1 already imported · 2 skipped')).toBeVisible();
    expect(screen.getByText('1 control test')).toBeVisible();
    expect(screen.getByText('HI (too high to measure) · Sat, Jan 30, 8:12 PM')).toBeVisible();
    expect(readings).toMatchObject(Array(5).fill({ source: 'device' }));
  });

  it('keeps the readings of an interrupted transfer, and the next sync adds the rest', async () => {
    const { readings } = await renderDevices();
    await pressButton('Pair FORA P30 PLUS');
    expect(screen.getByText('The connection was lost')).toBeVisible();
    expect(readings).toHaveLength(3);

    await pressButton('Sync now, FORA P30 PLUS');

    expect(screen.getByText('3 already imported · 1 skipped')).toBeVisible();
    expect(readings).toHaveLength(5);
  });

  it('reports a meter that is out of reach', async () => {
    const { bluetooth } = await syncGlucometer(HISTORY);
    bluetooth.setMeters([]);

    await pressButton('Sync now, FORA GD40');
    await advanceTime(4000);

    expect(screen.getByText('Your meter is out of reach')).toBeVisible();
  });

  it('does not wait for an unresponsive server', async () => {
    const { api } = await renderDevices();
    api.failure = 'timeout';

    await pressButton('Pair FORA GD40');
    await advanceTime(3000);

    expect(screen.getByText('5 readings added')).toBeVisible();
  });
});

describe('a meter with 1,000 records', () => {
  async function startTransfer(isOnline) {
    const app = await renderDevices({ pacing: 'realistic' });
    await setOnline(app.api, isOnline);
    await advanceTime(2000);
    await pressButton('Pair FORA 6 CONNECT');
    await advanceTime(5000);
    return app;
  }

  it('syncs offline with progress', async () => {
    const { api, readings } = await startTransfer(false);
    expect(screen.getByText(/^Reading \d\d of 1,000$/)).toBeVisible();

    await advanceTime(65_000);
    expect(screen.getByText('1,000 readings added')).toBeVisible();
    await pressButton('Back');
    expect(screen.getByText('1,000 waiting to upload')).toBeVisible();
    await setOnline(api, true);

    expect(readings).toHaveLength(1000);
  });

  it('releases the connection on cancel and keeps what arrived', async () => {
    const { bluetooth, devices, readings } = await startTransfer(true);

    await pressButton('Cancel');

    expect(screen.getByText('Sync stopped')).toBeVisible();
    expect(screen.getByText(`${readings.length} readings added`)).toBeVisible();
    expect(devices).toMatchObject([{ last_record_index: null }]);
    expect(bluetooth.countOpenHandles()).toBe(0);
  });
});

describe('duplicates', () => {
  it("adds none after the phone's zone changes and the meter is paired again", async () => {
    const { api, readings } = await syncGlucometer(HISTORY);
    await setOnline(api, false);
    await unpairGlucometer();
    setTimeZone('America/Chicago');

    await pressButton('Pair FORA GD40');
    await setOnline(api, true);

    expect(screen.getByText('No new readings')).toBeVisible();
    expect(readings).toMatchObject([
      { glucose_mgdl: 104, measured_at: '2027-02-01T00:00:00.000Z' },
      { glucose_mgdl: 151, measured_at: '2027-01-31T18:00:00.000Z' },
      { glucose_mgdl: 104, measured_at: '2027-01-31T13:00:00.000Z' },
    ]);
  });

  it('does not restore a deleted reading on a full sync', async () => {
    await renderDevices();
    await pressButton('Pair FORA GD40');
    await deleteReading(/^Glucose, /);
    await unpairGlucometer();

    await pressButton('Pair FORA GD40');

    expect(screen.getByText('No new readings')).toBeVisible();
    await pressButton('Back');
    expect(listRowLabels()).toHaveLength(4);
  });

  it('does not restore a deleted reading on a second phone', async () => {
    const { readings, devices } = await renderDevices();
    await pressButton('Pair FORA GD40');
    await deleteReading(/^Glucose, /);

    await switchToSecondPhone(createDemoMeters()[0], { readings, devices });

    expect(screen.getByText('No new readings')).toBeVisible();
    expect(devices).toMatchObject([{ ble_id: 'second-phone-id' }]);
    await pressButton('Back');
    expect(listRowLabels()).toHaveLength(4);
  });

  it('adds none when a second phone pairs a meter without a serial number', async () => {
    const options = { serialNumber: '0000000000000000' };
    const { readings, devices } = await syncGlucometer(HISTORY, options);
    await switchToSecondPhone(createGlucometer(HISTORY, options), { readings, devices });
    await pressButton('Cancel');

    await pressButton('Pair another meter');
    await pressButton('Pair FORA GD40');

    expect(screen.getByText('No new readings')).toBeVisible();
    expect(devices).toMatchObject([{ serial_number: null, ble_id: 'second-phone-id' }]);
  });
});

describe('wrong clock', () => {
  it('keeps a record dated next year from becoming the latest value', async () => {
    const { readings } = await syncGlucometer({ '2028-02-01T10:00': 131 });
    expect(screen.getByText('Your meter’s clock seems wrong')).toBeVisible();
    expect(screen.getByText(/^131 mg\/dL · dated in the future/)).toBeVisible();
    await pressButton('Back');

    await addGlucose('62');

    expect(screen.getByText('Your blood sugar is low')).toBeVisible();
    expect(readings).toMatchObject([{ glucose_mgdl: 62, flag: 'low' }]);
  });

  it.each([
    ['fast', '2027-02-01T11:10', 60],
    ['slow', '2027-02-01T09:10', -60],
  ])('stores a new low as current when it is an hour %s', async (direction, time, offset) => {
    const { readings } = await syncGlucometer({ [time]: 55 }, { clockOffsetMinutes: offset });

    expect(screen.getByText(`Your meter’s clock is 1 hour ${direction}`)).toBeVisible();
    expect(screen.getByText('Your blood sugar is low')).toBeVisible();
    expect(readings[0].measured_at).toMatch(/^2027-02-01T15:10/);
  });
});

describe('guidance', () => {
  it.each([
    ['HI', 601, 'Your blood sugar may be very high'],
    ['LO', 10, 'Your blood sugar is very low'],
  ])('shows for a recent %s', async (_name, mgdl, title) => {
    await syncGlucometer({ '2027-02-01T10:05': mgdl });

    expect(screen.getByText(title)).toBeVisible();
    expect(screen.getByText(/they haven’t been told/)).toBeVisible();
  });

  it.each([
    ['more than an hour old', { '2027-02-01T09:05': 10 }],
    ['followed by a normal value', { '2027-02-01T10:00': 10, '2027-02-01T10:05': 96 }],
  ])('does not show for a LO that is %s', async (_name, valuesByTime) => {
    await syncGlucometer(valuesByTime);

    expect(screen.getByText(/^LO \(too low to measure\)/)).toBeVisible();
    expect(screen.queryByText('Your blood sugar is very low')).toBeNull();
  });

  it('shows offline for a very high blood pressure', async () => {
    const records = [createForaPressureRecord(new Date(), 190, 122, 80)];
    const { api } = await renderDevices({
      meters: [createForaMeter({ name: 'FORA P80', records })],
    });
    await setOnline(api, false);

    await pressButton('Pair FORA P80');

    expect(screen.getByText('Your blood pressure is very high')).toBeVisible();
    expect(screen.getByText(/this reading isn’t uploaded/)).toBeVisible();
  });
});
