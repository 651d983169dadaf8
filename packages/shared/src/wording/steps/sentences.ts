// Joins optional fragments into phrases and sentences.
/** Falsy fragments are omitted. */
export type Fragment = string | false | null | undefined;

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function joinWords(...fragments: Fragment[]): string {
  return fragments.filter(Boolean).join(' ');
}

export function joinClauses(...fragments: Fragment[]): string {
  return fragments.filter(Boolean).join(', ');
}

export function joinSentences(...fragments: Fragment[]): string {
  return joinWords(
    ...fragments.map(
      text => text && capitalizeFirst(text.endsWith('.') ? text : `${text}.`)
    )
  );
}
