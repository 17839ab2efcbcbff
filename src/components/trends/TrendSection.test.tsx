import { Circle } from '@shopify/react-native-skia';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { Text as SvgText } from 'react-native-svg';
import { CartesianChart } from 'victory-native';
import { advanceTime, chooseOption, pressButton, setOnline } from '../../../test/actions';
import { buildPatient } from '../../../test/factories/accounts';
import {
  buildBloodPressure,
  buildReading,
  buildSeries,
  buildStatistics,
  buildTrend,
} from '../../../test/factories/readings';
import { addGlucose, renderHealth } from '../../../test/readingActions';
import { colors } from '../../constants/theme';

const CHART_SIZE = { width: 326, height: 210 };

async function renderChart(reading, trendOverrides = {}, options = {}) {
  const app = await renderHealth({
    readings: [reading],
    trend: buildTrend(reading, trendOverrides),
    ...options,
  });
  const [container] = screen
    .UNSAFE_getByType(CartesianChart)
    .findAll(({ props }) => props.onLayout);
  fireEvent(container, 'layout', { nativeEvent: { layout: CHART_SIZE } });
  await advanceTime();
  return app;
}

/** Returns the colour of each dot whose centre is inside the chart. */
function listDotColors() {
  return screen
    .UNSAFE_getAllByType(Circle)
    .map(({ props }) => props)
    .filter(({ c }) => c.x > 0 && c.x < CHART_SIZE.width && c.y > 0 && c.y < CHART_SIZE.height)
    .map(({ color }) => color)
    .filter((color) => color !== colors.surface);
}

function listAxisLabels() {
  return screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.children);
}

async function tapChart(x) {
  const [, tapGesture] = screen
    .UNSAFE_getByType(CartesianChart)
    .props.customGestures.toGestureArray();
  act(() => fireGestureHandler(tapGesture, [{ state: State.ACTIVE, x }]));
  await advanceTime();
}

it('draws both pressures of a single reading, and marks the one that is high', async () => {
  await renderChart(buildBloodPressure({ systolic: 128, diastolic: 82 }));

  expect(listDotColors()).toEqual([colors.link, colors.chartHigh]);
});

it('draws three identical readings', async () => {
  const points = buildSeries(3).reverse();

  await renderChart(points[0], { points });

  expect(listDotColors()).toEqual([colors.accent, colors.accent, colors.accent]);
});

it('keeps one low visible among five years, on an axis that includes the latest year', async () => {
  const [mean, low] = [buildReading(), buildReading({ glucose_mgdl: 48 })];
  const buildBucket = (date, min) => ({
    start_date: date,
    end_date: date,
    measured_at: date,
    min,
    mean,
    max: mean,
  });
  const buckets = [
    buildBucket('2022-01-03', mean),
    buildBucket('2024-06-01', low),
    buildBucket('2027-01-05', mean),
  ];
  const axis = { starts_at: '2022-01-03', ends_at: '2027-01-05', min_value: 40, max_value: 150 };

  await renderChart(mean, { points: [], buckets, axis });

  expect(listDotColors()).toContain(colors.chartLow);
  expect(listAxisLabels()).toContain('2027');
});

it('labels the thresholds in mmol/L', async () => {
  await renderChart(buildReading(), {}, { user: buildPatient({ units: 'mmol' }) });

  expect(listAxisLabels()).toEqual(expect.arrayContaining(['3.9', '7.8']));
});

it('reads out the reading nearest to a tap, until the user returns to the average', async () => {
  const reading = buildBloodPressure();
  const earlierReading = buildBloodPressure({
    systolic: 141,
    measured_at: '2027-01-27T14:05:00.000Z',
  });
  await renderChart(reading, { points: [earlierReading, reading] });

  await tapChart(90);
  expect(screen.getByText('141/82')).toBeVisible();
  expect(screen.getByText('Wed, Jan 27, 9:05 AM')).toBeVisible();

  await pressButton('Show the average');
  expect(screen.getByText('Average, last 7 days')).toBeVisible();
});

it('draws no axis before the chart has a size', async () => {
  const reading = buildReading();

  await renderHealth({ readings: [reading], trend: buildTrend(reading) });

  expect(screen.UNSAFE_queryAllByType(SvgText)).toHaveLength(0);
});

it('summarizes the chart for screen readers', async () => {
  await renderChart(buildReading());

  const name = 'Glucose chart, last 7 days. 1 reading. Average 110 mg/dL, lowest 110, highest 110.';
  expect(screen.getByRole('img', { name })).toBeVisible();
});

it.each([
  ['a share that does not round up to 100%', '99% normal'],
  ['the range', '64–110'],
  ['the name of a group', 'Fasting average'],
  ['the rounded average of a group', '97'],
])('shows %s', async (_description, expectedText) => {
  const reading = buildReading();
  const statistics = buildStatistics(reading, {
    reading_count: 1000,
    min: buildReading({ glucose_mgdl: 64 }),
    flag_counts: { low: 1, normal: 999, high: 0, very_high: 0 },
    groups: [{ name: 'fasting', mean: buildReading({ glucose_mgdl: 96.6 }) }],
  });

  await renderChart(reading, { statistics });

  expect(screen.getByText(expectedText)).toBeVisible();
});

it.each([
  ['30 days', '30d'],
  ['90 days', '90d'],
  ['All time', 'all'],
])('requests the range %s', async (label, range) => {
  const { api } = await renderChart(buildReading());

  await chooseOption(label);

  expect(api.getRequests('GET /patients/:id/trends').at(-1).query).toEqual({
    kind: 'glucose',
    range,
  });
});

it('suggests a longer period when the range is empty', async () => {
  await renderHealth({ readings: [buildReading()] });

  expect(screen.getByText('Choose a longer one to see earlier readings.')).toBeVisible();
});

it('says that it omits the readings that are waiting', async () => {
  const { api } = await renderChart(buildReading());
  await setOnline(api, false);

  await addGlucose('104');

  expect(screen.getByText('The chart updates after the upload')).toBeVisible();
});
