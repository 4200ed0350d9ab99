export { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from './postgres-server';
