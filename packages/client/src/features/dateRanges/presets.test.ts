import {expect, it} from 'vitest';
import {getPresetRange} from './presets';

it.each([
  ['yesterday', '2027-01-01', '2026-12-31', '2026-12-31'],
  ['last7Days', '2027-01-07', '2027-01-01', '2027-01-07'],
  ['last30Days', '2027-03-01', '2027-01-31', '2027-03-01'],
  ['thisMonth', '2027-01-07', '2027-01-01', '2027-01-07'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
] as const)('resolves %s on %s to %s through %s', (preset, today, from, to) => {
  expect(getPresetRange(preset, today)).toEqual({from, to});
});
