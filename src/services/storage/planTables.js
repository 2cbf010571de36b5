const toJson = (value) => value && JSON.stringify(value);

export const planTables = (db) => ({
  getPay: () => db.getFirstAsync('SELECT mode, amountFen FROM pay'),

  savePay: ({ mode, amountFen }) =>
    db.runAsync('REPLACE INTO pay (id, mode, amountFen) VALUES (1, ?, ?)', [mode, amountFen]),

  async getSchedule() {
    const row = await db.getFirstAsync('SELECT * FROM schedule');
    return (
      row && {
        kind: row.kind,
        week: JSON.parse(row.week),
        rotation: JSON.parse(row.rotation),
        bases: { week: row.weekBasis, rotation: row.rotationBasis },
        publicHolidays: row.publicHolidays === 1,
      }
    );
  },

  saveSchedule: ({ kind, week, rotation, bases, publicHolidays }) =>
    db.runAsync(
      `REPLACE INTO schedule (id, kind, week, rotation, weekBasis, rotationBasis, publicHolidays)
       VALUES (1, ?, ?, ?, ?, ?, ?)`,
      [kind, toJson(week), toJson(rotation), bases.week, bases.rotation, Number(publicHolidays)],
    ),

  async getOverrides() {
    // One JSON string crosses to JavaScript several times faster than up to 10,000 rows do.
    const { json } = await db.getFirstAsync(
      'SELECT json_group_array(json_array(date, type, useWeekday, json(segments))) AS json FROM overrides',
    );
    const overrides = new Map();
    for (const [date, type, useWeekday, segments] of JSON.parse(json)) {
      overrides.set(date, { date, type, useWeekday, segments });
    }
    return overrides;
  },

  saveOverride: ({ date, type, useWeekday, segments }) =>
    db.runAsync('REPLACE INTO overrides (date, type, useWeekday, segments) VALUES (?, ?, ?, ?)', [
      date,
      type,
      useWeekday,
      toJson(segments),
    ]),

  deleteOverride: (date) => db.runAsync('DELETE FROM overrides WHERE date = ?', [date]),
});
