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
  const pool = createPool(parseDatabaseUrl(process.env), createLogger('warn'));
  const user = await findUserByEmail(pool, email);
  if (!user) throw new Error(`No account with email "${email}"`);
  await deleteAccount(pool, user.id);
  await pool.end();
  console.log(`Deleted the account of ${email}`);
} catch (error) {
  exitWithError('Cannot delete the account', error);
}
