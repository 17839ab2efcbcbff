import { getRegionUnits } from './glucoseUnits';

it.each([
  ['US', 'mgdl'],
  ['SE', 'mmol'],
  ['GB', 'mmol'],
  [null, 'mgdl'],
])('maps the region %s to %s', (regionCode, expected) => {
  expect(getRegionUnits(regionCode)).toBe(expected);
});
