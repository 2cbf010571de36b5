// Each test reproduces one way in which Hermes' Intl.DateTimeFormat differs from V8's.

import { wallClockAt } from 'engine/time/zones';

const V8DateTimeFormat = Intl.DateTimeFormat;
const INSTANT = Date.parse('2027-01-11T16:30Z') / 1000;

afterEach(() => jest.restoreAllMocks());

test('a device zone works when only the default formatter registers its name', () => {
  let isZoneRegistered = false;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (!options?.timeZone) isZoneRegistered = true;
    if (!isZoneRegistered) throw new RangeError('Incorrect timeZone information provided');
    return new V8DateTimeFormat(locale, options);
  });
  expect(wallClockAt(INSTANT, 'Asia/Kolkata')).toEqual({ date: '2027-01-11', time: '22:00' });
});

test('hour 24 is read as hour 0 of the same date', () => {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) =>
        new V8DateTimeFormat(locale, { ...options, hour12: undefined, hourCycle: 'h24' }),
    );
  expect(wallClockAt(INSTANT, 'Asia/Shanghai')).toEqual({ date: '2027-01-12', time: '00:30' });
});
