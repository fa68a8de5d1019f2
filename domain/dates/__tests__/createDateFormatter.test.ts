import { createDateFormatter } from '../createDateFormatter';

const LONDON = { locale: 'en-GB', timeZone: 'Europe/London', uses24HourClock: true };
const LOS_ANGELES = { locale: 'en-US', timeZone: 'America/Los_Angeles', uses24HourClock: false };
const TIME = Date.UTC(2027, 0, 16, 2, 30);

it.each([
  [LONDON, '16 Jan'],
  [LOS_ANGELES, 'Jan 15'],
])('formats the date of a timestamp for region %j', (region, expected) => {
  expect(createDateFormatter(region).formatDate(TIME, 'dayMonth')).toBe(expected);
});

it.each([
  [LONDON, /^02:30$/],
  [LOS_ANGELES, /^6:30\sPM$/],
])('formats a time for region %j', (region, expected) => {
  expect(createDateFormatter(region).formatTime(TIME)).toMatch(expected);
});

it.each(['Pacific/Auckland', 'America/Los_Angeles'])(
  'keeps the day of a calendar date in %s',
  (timeZone) => {
    expect(createDateFormatter({ ...LONDON, timeZone }).formatDate('2027-01-16', 'day')).toBe('16');
  },
);
