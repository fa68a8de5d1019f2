import { buildCalendarText } from '../../../../dev/testing/buildCalendarText';
import { resetTimeZone, setTimeZone } from '../../../../dev/testing/setTimeZone';
import { toCalendarDate } from '../../../dates/calendarDates';
import { MAX_OCCURRENCE_COUNT } from '../calendarOccurrence';
import { parseCalendar } from '../parseCalendar';

const NOW = Date.UTC(2027, 0, 11);
const WINDOWS_TIME_ZONE = [
  'BEGIN:VTIMEZONE',
  'TZID:Central European Standard Time',
  'BEGIN:STANDARD',
  'DTSTART:16010101T030000',
  'TZOFFSETFROM:+0200',
  'TZOFFSETTO:+0100',
  'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10',
  'END:STANDARD',
  'BEGIN:DAYLIGHT',
  'DTSTART:16010101T020000',
  'TZOFFSETFROM:+0100',
  'TZOFFSETTO:+0200',
  'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3',
  'END:DAYLIGHT',
  'END:VTIMEZONE',
];
const MATCH = ['UID:m1', 'SUMMARY:Riverside vs Oak Park', 'DTSTART:20270619T130000Z'];
const WEEKLY = ['UID:t1', 'SUMMARY:Training', 'DTSTART;TZID=Europe/Warsaw:20270323T180000'];

const parseEvents = (events, headerLines?) =>
  parseCalendar(buildCalendarText(events, headerLines), NOW);
const listStarts = (occurrences) =>
  occurrences.map(({ start }) => new Date(start).toISOString().slice(0, 16));
const createErrorMatcher = (name) =>
  expect.objectContaining({ messageKey: `calendarImport.errors.${name}` });

afterEach(resetTimeZone);

describe('times', () => {
  it.each([
    ['UTC', 'DTSTART:20270619T130000Z', []],
    ['an IANA TZID without a VTIMEZONE', 'DTSTART;TZID=Europe/Warsaw:20270619T150000', []],
    [
      'a Windows TZID with its VTIMEZONE',
      'DTSTART;TZID="Central European Standard Time":20270619T150000',
      WINDOWS_TIME_ZONE,
    ],
    [
      'an X-WR-TIMEZONE that a VTIMEZONE defines',
      'DTSTART:20270619T150000',
      ['X-WR-TIMEZONE:Club Time', ...WINDOWS_TIME_ZONE.with(1, 'TZID:Club Time')],
    ],
    [
      'a TZID with a vendor prefix',
      'DTSTART;TZID=/freeassociation.sourceforge.net/Tzfile/Europe/Warsaw:20270619T150000',
      [],
    ],
    ['a Windows TZID without a VTIMEZONE', 'DTSTART;TZID=GMT Standard Time:20270619T140000', []],
    ['a Windows X-WR-TIMEZONE', 'DTSTART:20270619T090000', ['X-WR-TIMEZONE:Eastern Standard Time']],
    ['X-WR-TIMEZONE', 'DTSTART:20270619T150000', ['X-WR-TIMEZONE:Europe/Warsaw']],
  ])('reads a start in %s', (_name, startLine, headerLines) => {
    setTimeZone('America/Los_Angeles');
    expect(listStarts(parseEvents([['UID:1', startLine]], headerLines))).toEqual([
      '2027-06-19T13:00',
    ]);
  });

  it('reads a time without any zone in the zone of the device', () => {
    setTimeZone('Europe/Warsaw');
    expect(listStarts(parseEvents([['DTSTART:20270619T150000']]))).toEqual(['2027-06-19T13:00']);
  });

  it.each([
    ['Pacific/Auckland', '20270403T190000', '2027-04-03T06:00'],
    ['America/Los_Angeles', '20270314T090000', '2027-03-14T16:00'],
    ['Europe/Warsaw', '20270328T000000', '2027-03-27T23:00'],
  ])('reads a start within hours of the clock change in %s', (tzid, text, expectedStart) => {
    expect(listStarts(parseEvents([[`DTSTART;TZID=${tzid}:${text}`]]))).toEqual([expectedStart]);
  });

  it('reads midnight where Intl writes it as 24:00, as Hermes does on Android', () => {
    const { DateTimeFormat } = Intl;
    const spy = jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h24' }),
      );
    const occurrences = parseEvents([['DTSTART;TZID=Europe/Lisbon:20270119T003000']]);
    spy.mockRestore();
    expect(listStarts(occurrences)).toEqual(['2027-01-19T00:30']);
  });

  it('computes the end from DURATION', () => {
    const [{ start, end }] = parseEvents([[...MATCH, 'DURATION:PT1H45M']]);
    expect(end - start).toBe(105 * 60_000);
  });

  it.each(['Pacific/Auckland', 'America/Los_Angeles'])(
    'keeps the dates of an all-day event in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      const [{ start, end }] = parseEvents([
        ['DTSTART;VALUE=DATE:20270619', 'DTEND;VALUE=DATE:20270621'],
      ]);
      expect([start, end].map(toCalendarDate)).toEqual(['2027-06-19', '2027-06-20']);
    },
  );

  it('reads a date that lacks VALUE=DATE as all-day', () => {
    expect(parseEvents([['DTSTART:20270619']])[0].isAllDay).toBe(true);
  });
});

describe('recurrence', () => {
  it('keeps the local time across a clock change, up to and including UNTIL', () => {
    const occurrences = parseEvents([[...WEEKLY, 'RRULE:FREQ=WEEKLY;UNTIL=20270330T160000Z']]);
    expect(listStarts(occurrences)).toEqual(['2027-03-23T17:00', '2027-03-30T16:00']);
  });

  it('omits an EXDATE', () => {
    const occurrences = parseEvents([
      [...WEEKLY, 'RRULE:FREQ=WEEKLY;COUNT=3', 'EXDATE:20270330T160000Z'],
    ]);
    expect(listStarts(occurrences)).toEqual(['2027-03-23T17:00', '2027-04-06T16:00']);
  });

  it('moves an overridden occurrence and keeps its uid', () => {
    const occurrences = parseEvents([
      [...WEEKLY, 'RRULE:FREQ=WEEKLY;COUNT=2'],
      ['UID:t1', 'RECURRENCE-ID;TZID=Europe/Warsaw:20270330T180000', 'DTSTART:20270331T170000Z'],
    ]);
    expect(occurrences[1]).toMatchObject({
      uid: 't1#2027-03-30',
      seriesUid: 't1',
      start: Date.UTC(2027, 2, 31, 17),
    });
  });

  it('includes DTSTART in a list of RDATEs', () => {
    const occurrences = parseEvents([[...WEEKLY, 'RDATE:20270401T160000Z']]);
    expect(listStarts(occurrences)).toEqual(['2027-03-23T17:00', '2027-04-01T16:00']);
  });

  it('reads an endless rule from a year ago to a year ahead', () => {
    const starts = listStarts(parseEvents([['DTSTART:20190101T180000Z', 'RRULE:FREQ=WEEKLY']]));
    expect([starts[0], starts.at(-1)]).toEqual(['2026-01-13T18:00', '2028-01-04T18:00']);
  });

  it.each([
    'FREQ=MINUTELY',
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=DAILY;INTERVAL=7;BYDAY=MO',
  ])('refuses the rule %s', (rule) => {
    expect(() => parseEvents([[...WEEKLY, `RRULE:${rule}`]])).toThrow(
      createErrorMatcher('recurrence'),
    );
  });
});

describe('identity and status', () => {
  it('reads STATUS:CANCELLED', () => {
    expect(parseEvents([[...MATCH, 'STATUS:CANCELLED']])[0].isCancelled).toBe(true);
  });

  it('cancels every event of a METHOD:CANCEL file', () => {
    expect(parseEvents([MATCH], ['METHOD:CANCEL'])[0].isCancelled).toBe(true);
  });

  it('keeps the highest SEQUENCE of a UID', () => {
    const revision = ['UID:m1', 'SEQUENCE:2', 'DTSTART:20270620T130000Z'];
    expect(listStarts(parseEvents([revision, MATCH]))).toEqual(['2027-06-20T13:00']);
  });

  it('keeps different events that share a UID apart', () => {
    const occurrences = parseEvents([MATCH, ['UID:m1', 'DTSTART:20270626T130000Z']]);
    expect(new Set(occurrences.map(({ uid }) => uid)).size).toBe(2);
  });

  it('drops an exact repeat', () => {
    expect(parseEvents([MATCH, MATCH])).toHaveLength(1);
  });
});

describe('files as they are saved', () => {
  const text = buildCalendarText([[...MATCH, 'LOCATION:Mill ', ' Lane\\, pitch 2']]);

  it('unfolds and unescapes text', () => {
    expect(parseCalendar(text, NOW)[0].location).toBe('Mill Lane, pitch 2');
  });

  it.each([
    ['a byte order mark', `\ufeff${text}`],
    ['line feeds', text.replaceAll('\r\n', '\n')],
    ['carriage returns', text.replaceAll('\r\n', '\r')],
    ['trailing spaces', text.replace(/\r\n(?! )/g, '  \r\n')],
    ['blank lines', text.replace(/\r\n(?! )/g, '\r\n\r\n')],
    ['two calendars in one file', `${text}\r\n${text}`],
  ])('gives the same result with %s', (_name, variant) => {
    expect(parseCalendar(variant, NOW)).toEqual(parseCalendar(text, NOW));
  });

  it.each([
    ['notCalendar', 'Date,Opponent\n2027-06-19,Oak Park'],
    ['damaged', text.slice(0, -30)],
    ['noEvents', buildCalendarText([])],
    ['eventTime', buildCalendarText([['SUMMARY:No start']])],
    ['eventTime', buildCalendarText([['DTSTART:next Saturday']])],
    ['eventTime', buildCalendarText([['DTSTART:20270231T100000Z']])],
    ['timeZone', buildCalendarText([['DTSTART;TZID=Club Time:20270619T150000']])],
    ['tooManyEvents', buildCalendarText(Array(MAX_OCCURRENCE_COUNT + 1).fill(MATCH))],
  ])('names the cause %s', (name, invalidText) => {
    expect(() => parseCalendar(invalidText, NOW)).toThrow(createErrorMatcher(name));
  });
});
