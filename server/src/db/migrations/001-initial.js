// Times are epoch milliseconds, flags are 0 or 1, and JSON is text: the types that both engines share.
// `seq` is the team's change counter when the row last changed.
import { sql, SqliteAdapter } from 'kysely';

const required = (column) => column.notNull();
const TEXT = ['text', required];
const NUMBER = ['bigint', required];
const OPTIONAL_TEXT = ['text'];
const OPTIONAL_NUMBER = ['bigint'];
const ownedBy = (column) => [
  'text',
  (builder) => builder.notNull().references(column).onDelete('cascade'),
];
const USER = ownedBy('users.id');
const TEAM = ownedBy('teams.id');

const TABLES = {
  users: {
    key: ['id'],
    columns: {
      id: TEXT,
      email: ['text', (column) => column.unique()],
      displayName: OPTIONAL_TEXT,
      createdAt: NUMBER,
      lastTeamId: OPTIONAL_TEXT,
      // Rises with each change to the person's own data, and numbers their inbox events.
      version: NUMBER,
      timezone: TEXT,
      dueSoonMinutes: NUMBER,
      digestOn: NUMBER,
      digestTime: TEXT,
      digestAt: OPTIONAL_NUMBER,
      lastDigestDate: OPTIONAL_TEXT,
    },
    indexes: [['digestAt']],
  },
  sessions: {
    key: ['tokenHash'],
    columns: {
      tokenHash: TEXT,
      userId: USER,
      usedAt: NUMBER,
      pushToken: OPTIONAL_TEXT,
      platform: OPTIONAL_TEXT,
    },
    indexes: [['userId'], ['pushToken']],
  },
  mailedCodes: { key: ['key'], columns: { key: TEXT, codeHash: TEXT, expiresAt: NUMBER } },
  counters: { key: ['key'], columns: { key: TEXT, count: NUMBER, expiresAt: NUMBER } },
  teams: {
    key: ['id'],
    columns: {
      id: TEXT,
      name: TEXT,
      timezone: TEXT,
      closedFrom: OPTIONAL_TEXT,
      closedUntil: OPTIONAL_TEXT,
      createdAt: NUMBER,
      createdBy: TEXT,
      epoch: TEXT,
      seq: NUMBER,
      // The newest deletion marker that has been cleaned up: an older cursor gets a full reload.
      prunedSeq: NUMBER,
      rosterSeq: NUMBER,
      rosterStamp: TEXT,
      seriesSeq: NUMBER,
      unfinishedCount: NUMBER,
    },
  },
  memberships: {
    key: ['teamId', 'userId'],
    columns: {
      teamId: TEAM,
      userId: USER,
      role: TEXT,
      joinedAt: NUMBER,
      lastView: TEXT,
      seq: NUMBER,
    },
    indexes: [['userId']],
  },
  // Where account deletion must look for what a person left behind.
  formerMemberships: {
    key: ['userId', 'teamId'],
    columns: { userId: USER, teamId: TEAM },
    indexes: [['teamId']],
  },
  labels: {
    key: ['teamId', 'id'],
    columns: { teamId: TEAM, id: TEXT, kind: TEXT, name: TEXT, sortOrder: NUMBER, seq: NUMBER },
  },
  removals: {
    key: ['teamId', 'kind', 'id'],
    columns: { teamId: TEAM, kind: TEXT, id: TEXT, seq: NUMBER, removedAt: NUMBER },
  },
  tasks: {
    key: ['teamId', 'id'],
    columns: {
      teamId: TEAM,
      id: TEXT,
      seq: NUMBER,
      status: TEXT,
      // When an open task was created, or any other took its status.
      sortAt: NUMBER,
      dueAt: OPTIONAL_NUMBER,
      remindAt: OPTIONAL_NUMBER,
      recurrenceId: OPTIONAL_TEXT,
      occurrenceDate: OPTIONAL_TEXT,
      searchTitle: TEXT,
      body: TEXT,
    },
    indexes: [['teamId', 'seq']],
    sparseIndexes: [['remindAt'], ['recurrenceId', 'status', 'occurrenceDate']],
  },
  history: {
    key: ['teamId', 'taskId', 'seq'],
    columns: {
      teamId: TEAM,
      taskId: TEXT,
      seq: NUMBER,
      events: TEXT,
      actorId: OPTIONAL_TEXT,
      createdAt: NUMBER,
    },
  },
  recurrences: {
    key: ['teamId', 'id'],
    columns: {
      teamId: TEAM,
      id: TEXT,
      seq: NUMBER,
      nextRunAt: OPTIONAL_NUMBER,
      deletedAt: OPTIONAL_NUMBER,
      body: TEXT,
    },
    // With `deletedAt`, a team's series can be counted without reading them.
    indexes: [['teamId', 'seq', 'deletedAt']],
    sparseIndexes: [['nextRunAt']],
  },
  actions: {
    key: ['userId', 'id'],
    columns: { userId: USER, id: TEXT, refusal: OPTIONAL_TEXT, createdAt: NUMBER },
  },
  inbox: {
    key: ['userId', 'number'],
    columns: {
      userId: USER,
      number: NUMBER,
      teamId: TEAM,
      taskId: OPTIONAL_TEXT,
      type: TEXT,
      actorId: OPTIONAL_TEXT,
      event: TEXT,
      createdAt: NUMBER,
      readAt: OPTIONAL_NUMBER,
    },
  },
  invites: {
    key: ['id'],
    columns: {
      id: TEXT,
      teamId: TEAM,
      kind: TEXT,
      code: ['text', (column) => column.notNull().unique()],
      email: OPTIONAL_TEXT,
      maxUses: NUMBER,
      usesLeft: NUMBER,
      expiresAt: NUMBER,
      revokedAt: OPTIONAL_NUMBER,
      dismissedAt: OPTIONAL_NUMBER,
      createdBy: TEXT,
      seq: NUMBER,
    },
    indexes: [['teamId', 'kind', 'seq']],
    sparseIndexes: [['email']],
  },
  joins: { key: ['key'], columns: { key: TEXT, userId: USER, teamId: TEAM, expiresAt: NUMBER } },
  reminders: {
    key: ['teamId', 'taskId', 'userId'],
    // `stage` is -1 for due soon, and then the whole days overdue.
    columns: {
      teamId: TEAM,
      taskId: TEXT,
      userId: USER,
      dueAt: NUMBER,
      stage: NUMBER,
      expiresAt: NUMBER,
    },
  },
};

// SQLite keeps the other tables inside their primary key, which saves a page in every write.
const TABLES_OF_LONG_ROWS = ['tasks', 'recurrences'];

export async function up(db) {
  const isSqlite = db.getExecutor().adapter instanceof SqliteAdapter;
  for (const [name, { key, columns, indexes = [], sparseIndexes = [] }] of Object.entries(TABLES)) {
    let table = db.schema.createTable(name);
    for (const [column, definition] of Object.entries(columns))
      table = table.addColumn(column, ...definition);
    if (isSqlite && !TABLES_OF_LONG_ROWS.includes(name))
      table = table.modifyEnd(sql`without rowid`);
    await table.addPrimaryKeyConstraint(`${name}_key`, key).execute();

    const index = (on) =>
      db.schema
        .createIndex([name, ...on].join('_'))
        .on(name)
        .columns(on);
    for (const on of indexes) await index(on).execute();
    for (const on of sparseIndexes) await index(on).where(sql.ref(on[0]), 'is not', null).execute();
  }
  // SQLite can search the titles in the index alone. PostgreSQL would read the rows all the same.
  await db.schema
    .createIndex('tasks_in_order')
    .on('tasks')
    .columns(['teamId', 'status', 'sortAt', 'id', ...(isSqlite ? ['searchTitle'] : [])])
    .execute();
  await db.schema
    .createIndex('inbox_unread_ticks')
    .on('inbox')
    .columns(['userId', 'taskId'])
    .where(sql`"type" = 'stepDone' and "readAt" is null`)
    .execute();
}
