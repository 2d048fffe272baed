/** French and Spanish day and month names are lower case, except at the start of a title. */
export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
