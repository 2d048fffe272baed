/** For text that starts a title, such as a French or Spanish day name, which is otherwise lower case. */
export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
