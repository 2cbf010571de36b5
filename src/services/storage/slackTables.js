import { totalOf } from 'engine/pay/slack';

const toIso = (instant) => new Date(instant * 1000).toISOString();

export const slackTables = (db) => ({
  getOpenSlack: () =>
    db.getFirstAsync(
      'SELECT id, unixepoch(startedAt) AS startedAt FROM slack WHERE endedAt IS NULL',
    ),

  startSlack: (startedAt) =>
    db.runAsync('INSERT INTO slack (startedAt) VALUES (?)', [toIso(startedAt)]),

  async stopSlack({ id, endedAt, shares }) {
    const total = totalOf(shares);
    await db.runAsync('UPDATE slack SET endedAt = ?, paidSeconds = ?, earnedFen = ? WHERE id = ?', [
      toIso(endedAt),
      total.paidSeconds,
      total.earnedFen,
      id,
    ]);
    await db.runAsync(
      `INSERT INTO slackShares (slackId, workDate, paidSeconds, earnedFen)
       SELECT ?, value ->> 'workDate', value ->> 'paidSeconds', value ->> 'earnedFen'
       FROM json_each(?)`,
      [id, JSON.stringify(shares)],
    );
  },

  /** Stopped entries, newest first. `beforeId` continues from an earlier page. */
  listSlack: ({ limit, beforeId = Number.MAX_SAFE_INTEGER }) =>
    db.getAllAsync(
      `SELECT id, unixepoch(startedAt) AS startedAt, unixepoch(endedAt) AS endedAt,
              paidSeconds, earnedFen
       FROM slack WHERE id < ? AND endedAt IS NOT NULL ORDER BY id DESC LIMIT ?`,
      [beforeId, limit],
    ),

  /** The stopped entries' shares from one work date to another, both included. */
  totalSlack: (firstDate, lastDate) =>
    db.getFirstAsync(
      `SELECT ifnull(sum(paidSeconds), 0) AS paidSeconds, ifnull(sum(earnedFen), 0) AS earnedFen
       FROM slackShares WHERE workDate BETWEEN ? AND ?`,
      [firstDate, lastDate],
    ),

  deleteSlack: (id) => db.runAsync('DELETE FROM slack WHERE id = ?', [id]),
});
