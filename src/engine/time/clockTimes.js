export const MINUTES_PER_DAY = 1440;
export const SECONDS_PER_HOUR = 3600;

const twoDigits = (number) => String(number).padStart(2, '0');

/** '09:30' is minute 570. */
export const toMinutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** Wraps at midnight: minute 1500 is '01:00'. */
export const toClockTime = (minutes) =>
  `${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;

/** A length of time as a stopwatch shows it: '4:00:00'. */
export function toStopwatch(seconds) {
  const hours = Math.floor(seconds / SECONDS_PER_HOUR);
  return `${hours}:${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
}
