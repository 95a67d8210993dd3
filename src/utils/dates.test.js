function loadDates(uses24hourClock) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock }] }));
  return require('./dates');
}

test.each([
  [true, 'Mar 3, 14:05'],
  [false, 'Mar 3, 2:05\u00A0PM'],
])('with uses24hourClock %s, a timestamp reads "%s"', (uses24hourClock, expectedText) => {
  const { formatTimestamp } = loadDates(uses24hourClock);

  expect(formatTimestamp(new Date(2027, 2, 3, 14, 5), new Date(2027, 2, 24))).toBe(expectedText);
});
