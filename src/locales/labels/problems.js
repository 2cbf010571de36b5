const OVERLAPS = ['overlap', 'noLength', 'collision'];

/** Words a refused or failed save as `{ title, message }`. */
export function problemLabel(t, { date, patternDay }) {
  const describe = (day) => day && { ...day, name: day.date ? date(day.date) : patternDay(day) };

  return ({ code, max, earlier, later }) => ({
    title: OVERLAPS.includes(code) ? t('problems.overlapTitle') : null,
    message: t(`problems.${code}`, { max, earlier: describe(earlier), later: describe(later) }),
  });
}
