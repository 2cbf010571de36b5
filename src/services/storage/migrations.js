import { NewerDatabaseError } from './errors';

// Append only: a released step never changes. A database's version is the count of steps it has run.
export const MIGRATIONS = [
  [
    `CREATE TABLE pay (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      mode TEXT NOT NULL CHECK (mode IN ('monthly', 'hourly')),
      amountFen INTEGER NOT NULL CHECK (amountFen > 0),
      currency TEXT NOT NULL DEFAULT 'CNY' CHECK (currency = 'CNY'),
      updatedAt TEXT NOT NULL DEFAULT (strftime('%Y-%m-%dT%H:%M:%fZ'))
    ) STRICT`,
    `CREATE TABLE schedule (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      kind TEXT NOT NULL CHECK (kind = 'week' OR (kind = 'rotation' AND rotation IS NOT NULL)),
      week TEXT NOT NULL CHECK (json_array_length(week) = 7),
      rotation TEXT CHECK (json_array_length(rotation, '$.days') BETWEEN 2 AND 84),
      weekBasis TEXT NOT NULL CHECK (weekBasis IN ('standard', 'schedule')),
      rotationBasis TEXT NOT NULL CHECK (rotationBasis IN ('standard', 'schedule')),
      publicHolidays INTEGER NOT NULL CHECK (publicHolidays IN (0, 1))
    ) STRICT`,
    `CREATE TABLE overrides (
      date TEXT PRIMARY KEY CHECK (date IS date(date, '+0 days')),
      type TEXT NOT NULL CHECK (type IN ('holiday', 'workday')),
      useWeekday INTEGER CHECK (useWeekday BETWEEN 0 AND 6),
      segments TEXT CHECK (json_array_length(segments) BETWEEN 1 AND 6)
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE equivalents (
      id INTEGER PRIMARY KEY,
      name TEXT NOT NULL CHECK (name <> ''),
      icon TEXT NOT NULL CHECK (icon <> ''),
      priceFen INTEGER NOT NULL CHECK (priceFen > 0),
      sortOrder INTEGER NOT NULL,
      createdAt TEXT NOT NULL DEFAULT (strftime('%Y-%m-%dT%H:%M:%fZ'))
    ) STRICT`,
    `CREATE TABLE figures (
      id INTEGER PRIMARY KEY,
      label TEXT NOT NULL CHECK (label <> ''),
      annualIncomeFen INTEGER NOT NULL CHECK (annualIncomeFen > 0),
      estimateYear INTEGER,
      sortOrder INTEGER NOT NULL
    ) STRICT`,
    `CREATE TABLE slack (
      id INTEGER PRIMARY KEY,
      startedAt TEXT NOT NULL,
      endedAt TEXT CHECK (endedAt >= startedAt),
      paidSeconds INTEGER NOT NULL DEFAULT 0 CHECK (paidSeconds >= 0),
      earnedFen INTEGER NOT NULL DEFAULT 0 CHECK (earnedFen >= 0)
    ) STRICT`,
    `CREATE UNIQUE INDEX oneOpenSlack ON slack ((endedAt IS NULL)) WHERE endedAt IS NULL`,
    `CREATE TABLE slackShares (
      workDate TEXT NOT NULL,
      slackId INTEGER NOT NULL REFERENCES slack ON DELETE CASCADE,
      paidSeconds INTEGER NOT NULL CHECK (paidSeconds > 0),
      earnedFen INTEGER NOT NULL CHECK (earnedFen >= 0),
      PRIMARY KEY (workDate, slackId)
    ) STRICT, WITHOUT ROWID`,
    `CREATE INDEX sharesBySlack ON slackShares (slackId)`,
    `CREATE TABLE calculator (
      name TEXT PRIMARY KEY,
      value TEXT NOT NULL CHECK (json_type(value) = 'integer')
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE settings (
      name TEXT PRIMARY KEY,
      value TEXT NOT NULL CHECK (json_valid(value))
    ) STRICT, WITHOUT ROWID`,
  ],
];

export async function migrate(db) {
  const { user_version: version } = await db.getFirstAsync('PRAGMA user_version');
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`Database version ${version}`);
  if (version === MIGRATIONS.length) return;

  await db.withTransactionAsync(async () => {
    for (const statement of MIGRATIONS.slice(version).flat()) await db.execAsync(statement);
    await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
