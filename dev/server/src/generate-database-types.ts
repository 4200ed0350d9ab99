import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createDatabase, createLogger, createPool, migrateDatabase } from '@league/server';
import { generate, PostgresDialect } from 'kysely-codegen';
import { createDatabaseIfMissing, dropDatabase } from './postgres-server';

const OUTPUT_FILE = new URL(
  '../../../apps/server/src/database/generated-types.ts',
  import.meta.url,
);

/** Columns whose type is exported by json-types.ts. */
const COLUMN_TYPES = {
  'audit_entries.action': 'AuditAction',
  'audit_entries.details': 'AuditDetailsColumn',
  'leagues.tie_breakers': 'TieBreakers',
  'match_reports.content': 'ReportInput',
  'muted_notification_categories.category': 'NotificationCategory',
  'notification_causes.audience': 'NotificationAudienceColumn',
  'notification_causes.details': 'NotificationDetails',
  'notification_causes.type': 'NotificationType',
  'pending_sync_items.event': 'PendingEventColumn',
  'pending_sync_items.report': 'PendingReportColumn',
};

const databaseName = `league_test_types_${process.pid}`;
const pool = createPool(await createDatabaseIfMissing(databaseName), createLogger('silent'));
try {
  const database = createDatabase(pool);
  await migrateDatabase(database);
  const source = await generate({
    db: database.withoutPlugins(),
    dialect: new PostgresDialect(),
    camelCase: true,
    outFile: null,
    typeMapping: { timestamptz: 'string', date: 'string', int8: 'number' },
    customImports: Object.fromEntries(
      Object.values(COLUMN_TYPES).map((name) => [name, './json-types']),
    ),
    overrides: { columns: COLUMN_TYPES },
  });
  await writeFile(fileURLToPath(OUTPUT_FILE), source);
} finally {
  await pool.end();
  await dropDatabase(databaseName);
}
