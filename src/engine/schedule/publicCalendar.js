import china from '../data/china-holidays.json';
import { datesFrom, daysBetween } from '../time/dates';

const MAINLAND_ZONES = [
  'Asia/Shanghai',
  'Asia/Urumqi',
  'Asia/Chongqing',
  'Asia/Chungking',
  'Asia/Harbin',
  'Asia/Kashgar',
  'PRC',
];

const publicDays = new Map(
  Object.values(china.years)
    .flatMap((year) => year.holidays)
    .flatMap((holiday) => [
      ...datesFrom(holiday.from, daysBetween(holiday.from, holiday.to) + 1).map((date) => [
        date,
        { type: 'holiday', holiday },
      ]),
      ...holiday.makeUp.map((date) => [date, { type: 'workday', holiday }]),
    ]),
);

export const LAST_PUBLIC_YEAR = Math.max(...Object.keys(china.years).map(Number));

export const hasPublicData = (year) => year in china.years;

/** `{ type: 'holiday' | 'workday', holiday: { name, from, to } }` on a date that the notice names. */
export const publicDayOn = (date) => publicDays.get(date);

export const isMainlandChina = ({ region, zone }) =>
  region === 'CN' || MAINLAND_ZONES.includes(zone);
