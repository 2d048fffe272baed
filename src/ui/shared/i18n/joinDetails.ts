/** Joins the parts that exist into one line, such as "LEC · Week 3 · Bo3". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
