import { isPublicDayOff } from '../schedule/lookup';
import { addDays } from '../time/dates';

/**
 * Those of some consecutive dates that depart from the pattern or are cut short, each as
 * `{ day, firstDate, lastDate }`. A public holiday's unbroken run of days off is one entry, and is
 * given whole even where it reaches beyond the dates.
 */
export function exceptionsOn({ dayOn }, dates) {
  function endOfRun(day, step) {
    const next = dayOn(addDays(day.date, step));
    const continues = isPublicDayOff(day) && isPublicDayOff(next) && next.holiday === day.holiday;
    return continues ? endOfRun(next, step) : day.date;
  }

  return dates
    .map(dayOn)
    .filter((day) => day.source !== 'pattern' || day.isCutShort)
    .map((day) => ({ day, firstDate: endOfRun(day, -1), lastDate: endOfRun(day, 1) }))
    .filter(({ day, firstDate }) => day.date === firstDate || day.date === dates[0]);
}
