// The same in every language.

export const NEXT_DAY_MARK = '+1';

export const NO_RESULT = '—';

export const joinWithDots = (...parts) => parts.filter(Boolean).join(' · ');

export const markNextDay = (time, isNextDay) =>
  isNextDay ? `${time}\u00A0${NEXT_DAY_MARK}` : time;
