/** A period is `{ from, to }`: two days, both included. */
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';

import { convertToDay, formatDayRange, parseDay, shiftDay } from './dates';

export const getCurrentMonth = (currentDate) => ({
  from: convertToDay(startOfMonth(parseDay(currentDate))),
  to: currentDate,
});

function buildMonthPreset(currentDate, monthOffset, label) {
  const date = subMonths(parseDay(currentDate), monthOffset);
  return {
    label: label ?? format(date, 'MMMM yyyy'),
    period: { from: convertToDay(startOfMonth(date)), to: convertToDay(endOfMonth(date)) },
  };
}

/** Returns `{ label, period, isCommon }` presets. Months come first, because targets are monthly. */
export const listPeriodPresets = (currentDate) => [
  { label: 'This month', period: getCurrentMonth(currentDate), isCommon: true },
  { ...buildMonthPreset(currentDate, 1, 'Last month'), isCommon: true },
  buildMonthPreset(currentDate, 2),
  buildMonthPreset(currentDate, 3),
  {
    label: '90 days',
    period: { from: shiftDay(currentDate, -89), to: currentDate },
    isCommon: true,
  },
  { label: 'This year', period: { from: `${currentDate.slice(0, 4)}-01-01`, to: currentDate } },
];

/** The presets of a Filter sheet. Its month is whole, because a booking's date may be ahead. */
export const listFilterPresets = (currentDate) => [
  { label: 'Today', period: { from: currentDate, to: currentDate } },
  buildMonthPreset(currentDate, 0, 'This month'),
  buildMonthPreset(currentDate, 1, 'Last month'),
];

/** Returns the first preset that equals `{ from, to }`. In January, the month equals the year. */
export const findPreset = (presets, { from, to }) =>
  presets.find(({ period }) => period.from === from && period.to === to);

/** Returns the label of the preset that equals `period`, or else its date range. */
export const formatPeriod = (period, currentDate) =>
  findPreset(listPeriodPresets(currentDate), period)?.label ??
  formatDayRange(period.from, period.to);
