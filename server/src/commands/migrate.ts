import { parseDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../db/migrate.js';
import { exitWithError } from './exit.js';

try {
  const names = await migrateDatabase(parseDatabaseUrl(process.env));
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date');
} catch (error) {
  exitWithError('Migration failed', error);
}
