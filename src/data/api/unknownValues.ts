import type { z } from 'zod';

type Path = PropertyKey[];

/** The paths of the values that are outside their enum. `issues` must come from a parse with `reportInput`. */
export function listUnknownValuePaths(issues: z.core.$ZodIssue[]): Path[] {
  return issues.flatMap(issue => {
    if (issue.code === 'invalid_union') {
      return listUnknownValuePaths(issue.errors.flat()).map(path => [...issue.path, ...path]);
    }
    return issue.code === 'invalid_value' && issue.input !== undefined ? [issue.path] : [];
  });
}

function getSubpaths(paths: Path[], key: PropertyKey): Path[] {
  return paths.filter(([firstKey]) => firstKey === key).map(path => path.slice(1));
}

function hasArrayIndex(path: Path): boolean {
  return path.some(key => typeof key === 'number');
}

/** Copies `value` without the innermost array item on each path. */
export function omitItemsAtPaths(value: unknown, paths: Path[]): unknown {
  if (paths.length === 0 || typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) {
    return value.flatMap((item, index) => {
      const subpaths = getSubpaths(paths, index);
      return subpaths.every(hasArrayIndex) ? [omitItemsAtPaths(item, subpaths)] : [];
    });
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, omitItemsAtPaths(child, getSubpaths(paths, key))]),
  );
}
