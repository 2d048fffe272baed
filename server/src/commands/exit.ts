/** Prints the cause without a stack trace, for an operator who has a setting to correct. */
export function exitWithError(summary: string, error: unknown): never {
  // A host name with several addresses fails with an AggregateError whose own message is empty.
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error];
  const messages = causes.map(cause => (cause instanceof Error ? cause.message : String(cause)));
  console.error(`${summary}: ${messages.join('; ')}`);
  process.exit(1);
}
