import { deleteAccount } from '../accountDeletion.js';
import { emailAddressSchema } from '../accounts/emailAddress.js';
import { findUserByEmail } from '../accounts/users.js';
import { parseDatabaseUrl } from '../config.js';
import { createPool } from '../db/pool.js';
import { createLogger } from '../logger.js';
import { exitWithError } from './exit.js';

function parseEmailArgument(commandArguments: string[]): string {
  const [input] = commandArguments;
  if (input === undefined || commandArguments.length > 1)
    throw new Error('expected one argument, the email address');
  const { data: email, error } = emailAddressSchema.safeParse(input);
  if (error) throw new Error(`Invalid email "${input}": ${error.issues[0]?.message}`);
  return email;
}

try {
  const email = parseEmailArgument(process.argv.slice(2));
  const logger = createLogger('warn');
  const pool = createPool(parseDatabaseUrl(process.env), logger);
  const user = await findUserByEmail(pool, email);
  if (!user) throw new Error(`No account with email "${email}"`);
  await deleteAccount({ pool, logger }, user.id);
  await pool.end();
  // Standard output is kept with the logs, which hold no address.
  console.error(`Deleted the account of ${email}`);
} catch (error) {
  exitWithError('Cannot delete the account', error);
}
