interface Conditions {
  /** The values of the placeholders, in order. */
  values: unknown[];
  /** Returns the placeholder that stands for `value`. */
  bind(value: unknown): string;
  add(condition: string): void;
  addOneOf(column: string, allowedValues: string[]): void;
  toSql(): string;
}

/** Collects the optional conditions of a `where` clause, so that the planner sees only those in use. */
export function createConditions(): Conditions {
  const values: unknown[] = [];
  const conditions: string[] = [];
  const bind = (value: unknown): string => `$${values.push(value)}`;
  const add = (condition: string): void => void conditions.push(`(${condition})`);
  return {
    values,
    bind,
    add,
    // A list of one becomes an equality, which lets an index on (column, …) supply the sort order.
    addOneOf: (column, allowedValues) => add(`${column} in (${allowedValues.map(bind).join(', ')})`),
    toSql: () => conditions.join(' and ') || 'true',
  };
}
