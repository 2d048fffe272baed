/** Ends what a `start…` or `subscribe…` function began. */
export type StopFunction = () => void;

export function combineStopFunctions(...stopFunctions: StopFunction[]): StopFunction {
  return () => stopFunctions.forEach(stop => stop());
}
