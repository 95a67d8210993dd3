import { formatPeriod, listPeriodPresets } from './periods';

const getPresetPeriod = (label, currentDate) =>
  listPeriodPresets(currentDate).find((preset) => preset.label === label).period;

test.each([
  ['This month', '2027-03-24', '2027-03-01', '2027-03-24'],
  ['Last month', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['Last month', '2027-01-10', '2026-12-01', '2026-12-31'],
  ['December 2026', '2027-03-24', '2026-12-01', '2026-12-31'],
  ['90 days', '2027-03-31', '2027-01-01', '2027-03-31'],
  ['This year', '2027-03-24', '2027-01-01', '2027-03-24'],
])('%s on %s is %s to %s', (label, currentDate, from, to) => {
  expect(getPresetPeriod(label, currentDate)).toEqual({ from, to });
});

test('a period that equals no preset is formatted as its range', () => {
  expect(formatPeriod({ from: '2027-03-02', to: '2027-03-09' }, '2027-03-24')).toBe(
    'Mar 2 – Mar 9, 2027',
  );
});
