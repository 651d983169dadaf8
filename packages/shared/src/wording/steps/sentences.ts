// Joins optional fragments into phrases and sentences.
/** Falsy fragments are omitted. */
export type Fragment = string | false | null | undefined;

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function joinFragments(fragments: Fragment[], separator: string): string {
  let text = '';
  for (const fragment of fragments) {
    if (fragment) text += text ? separator + fragment : fragment;
  }
  return text;
}

export function joinWords(...fragments: Fragment[]): string {
  return joinFragments(fragments, ' ');
}

export function joinClauses(...fragments: Fragment[]): string {
  return joinFragments(fragments, ', ');
}

function toSentence(text: Fragment): Fragment {
  return text && capitalizeFirst(text.endsWith('.') ? text : `${text}.`);
}

export function joinSentences(...fragments: Fragment[]): string {
  return joinFragments(fragments.map(toSentence), ' ');
}
