// Keeps the labels of one account's saved places distinct.
import { MAX_LABEL_LENGTH, type SavedPlace } from '../model/savedPlaces';

type Labelled = Pick<SavedPlace, 'id' | 'label'>;

// Labels that differ only in case, spacing or Unicode form are spoken identically.
function normalizeLabel(label: string): string {
  return label.normalize('NFC').toLowerCase().replace(/\s+/g, ' ');
}

function appendNumber(label: string, number: number): string {
  const suffix = ` ${number}`;
  const codePoints = [...label].slice(0, MAX_LABEL_LENGTH - suffix.length);
  return codePoints.join('').trimEnd() + suffix;
}

/**
 * Returns the label to store when the place `id` is created or renamed: `label`
 * itself, or `label` with the lowest numeric suffix that no other place uses.
 */
export function resolveLabel(
  savedPlaces: Labelled[],
  { id, label }: Labelled
): string {
  const usedLabels = new Set(
    savedPlaces
      .filter(savedPlace => savedPlace.id !== id)
      .map(savedPlace => normalizeLabel(savedPlace.label))
  );
  let candidate = label;
  for (let number = 2; usedLabels.has(normalizeLabel(candidate)); number++) {
    candidate = appendNumber(label, number);
  }
  return candidate;
}
