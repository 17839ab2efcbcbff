import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import {
  advanceTime,
  chooseOption,
  fillField,
  pressButton,
  setOnline,
} from '../../../test/actions';
import { buildSearchResult, buildSlot } from '../../../test/factories/scheduling';
import { renderApp, restartApp } from '../../../test/renderApp';

const POSITION = { lat: 42.3, lng: -71.1 };
const WITH_LOCATION = {
  location: {
    hasPermission: async () => true,
    getCurrentPosition: async () => ({ position: POSITION }),
  },
};
const SALEM = {
  id: 1,
  name: 'Salem',
  region: 'Oregon',
  country: 'United States',
  lat: 44.9,
  lng: -123,
  time_zone: 'America/Los_Angeles',
};

function getLastQuery(api) {
  return api.getRequests('GET /doctors').at(-1).query;
}

describe('doctor card', () => {
  it('shows the practice, rating, distance and next free slot', async () => {
    await renderApp({ doctors: [buildSearchResult({ rating_avg: 4.86, rating_count: 128 })] });

    expect(screen.getByRole('button', { name: /Dr. Amara Okafor/ })).toHaveTextContent(
      /Cardiology · Harbor Heart Clinic.*4\.9\(128\).*1\.2 km.*Wed, Feb 3, 9:00.AM/,
    );
  });

  it('shows "New" for a doctor without ratings', async () => {
    await renderApp({ doctors: [buildSearchResult()] });

    expect(screen.getByText('New')).toBeVisible();
  });

  it("names the clinic's time zone when the phone's differs", async () => {
    await renderApp({ doctors: [buildSearchResult({ time_zone: 'Europe/Berlin' })] });

    expect(screen.getByText(/3:00.PM \(Berlin time\)/)).toBeVisible();
  });
});

describe('origin', () => {
  it("is the phone's position when permission was granted", async () => {
    const { api } = await renderApp({ adapters: WITH_LOCATION });

    expect(api.getRequests('GET /doctors')).toMatchObject([
      { query: { ...POSITION, radius_km: 25 } },
    ]);
  });

  it('asks for a town when permission is denied', async () => {
    await renderApp();
    await pressButton('See doctors near you');

    await pressButton('Use my current location');

    expect(screen.getByText('Type your town above instead.')).toBeOnTheScreen();
  });

  it('is the chosen town after a restart', async () => {
    const { api, adapters } = await renderApp({ towns: [SALEM] });
    await pressButton('See doctors near you');
    await fillField('Type a town or city', 'Salem');
    await pressButton(/Salem/);

    await restartApp(adapters);

    expect(screen.getByText('Salem, Oregon')).toBeVisible();
    expect(getLastQuery(api)).toMatchObject({ lat: 44.9, lng: -123 });
  });
});

describe('filters', () => {
  it.each([
    { chip: 'Any specialty', option: 'Cardiology', expected: { specialty: 'cardiology' } },
    { chip: '25 km', option: '2 km', expected: { radius_km: 2 } },
    { chip: 'Any day', option: 'Tomorrow', expected: { date: '2027-02-02' } },
    { chip: 'Any time', option: 'Evening', expected: { time_of_day: 'evening' } },
  ])('sends $expected for "$option"', async ({ chip, option, expected }) => {
    const { api } = await renderApp({ adapters: WITH_LOCATION });
    await pressButton(chip);

    await chooseOption(option);

    expect(getLastQuery(api)).toMatchObject(expected);
  });

  it('dismisses the keyboard, which would cover the options', async () => {
    await renderApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressButton('Any specialty');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('removes the distance limit from the empty state', async () => {
    const { api } = await renderApp({ adapters: WITH_LOCATION });

    await pressButton('Search at any distance');

    expect(getLastQuery(api).radius_km).toBeUndefined();
  });

  it('cancels a search that newer text replaces', async () => {
    const { api } = await renderApp();
    api.failure = 'timeout';
    await fillField('Name or specialty', 'he');
    const { signal } = api.getRequests('GET /doctors').at(-1);

    await fillField('Name or specialty', 'heart');

    expect(signal.aborted).toBe(true);
  });
});

describe('loading', () => {
  it('appends the next page', async () => {
    const { api } = await renderApp();
    api.setHandler('GET /doctors', ({ query }) =>
      query.cursor === 'page-2'
        ? { items: [buildSearchResult({ id: 'doctor-2' })], next_cursor: null }
        : { items: [buildSearchResult()], next_cursor: 'page-2' },
    );
    await fillField('Name or specialty', 'heart');

    await pressButton('Show more');

    expect(screen.getAllByText('Dr. Amara Okafor')).toHaveLength(2);
  });

  it('offers a retry after 15 s without a response', async () => {
    const { api } = await renderApp({ doctors: [buildSearchResult()] });
    api.failure = 'timeout';
    await fillField('Name or specialty', 'heart');
    await advanceTime(15_000);
    api.failure = undefined;

    await pressButton('Try again');

    expect(screen.getByText('Dr. Amara Okafor')).toBeVisible();
  });

  it('shows the offline message', async () => {
    const { api } = await renderApp();

    await setOnline(api, false);

    expect(screen.getByText('You’re offline')).toBeVisible();
  });

  it('searches again when the connection returns', async () => {
    const { api } = await renderApp({ doctors: [buildSearchResult()] });
    await setOnline(api, false);
    await fillField('Name or specialty', 'heart');

    await setOnline(api, true);

    expect(screen.getByText('Dr. Amara Okafor')).toBeVisible();
  });
});

describe('after midnight', () => {
  async function advanceToNextDay() {
    jest.setSystemTime(new Date('2027-02-02T00:00-05:00'));
    await advanceTime(60_000);
    await advanceTime();
  }

  it('a card shows the slot of the new day as "Today"', async () => {
    const next_slot = buildSlot({ starts_at: '2027-02-02T09:00-05:00' });
    await renderApp({ doctors: [buildSearchResult({ next_slot })] });

    await advanceToNextDay();

    expect(screen.getByText('Today, 9:00 AM')).toBeVisible();
  });

  it('the search drops the filter for the previous day', async () => {
    const { api } = await renderApp();
    await pressButton('Any day');
    await chooseOption('Today');

    await advanceToNextDay();

    expect(getLastQuery(api).date).toBeUndefined();
  });
});
