import { dayLabels } from './days';
import { patternLabels } from './patterns';
import { problemLabel } from './problems';
import { timeLabels } from './times';

/** Puts the engine's values into words. Each group builds on those before it. */
export function createLabels(t) {
  const times = timeLabels(t);
  const patterns = patternLabels(t, times);
  const basics = { ...times, ...patterns };
  return { ...basics, ...dayLabels(t, basics), problem: problemLabel(t, basics) };
}
