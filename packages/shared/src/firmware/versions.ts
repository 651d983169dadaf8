// Orders firmware versions of the form major.minor.revision[.build].
const VERSION_COMPONENT_COUNT = 4;

/** Negative if `first` is older than `second`, positive if newer, else zero. */
export function compareFirmwareVersions(first: string, second: string): number {
  // MCUmgr separates the build number with a dot, imgtool with a plus sign.
  const [firstComponents, secondComponents] = [first, second].map(version =>
    version.split(/[.+]/).map(component => parseInt(component, 10))
  );
  for (let index = 0; index < VERSION_COMPONENT_COUNT; index++) {
    const difference =
      (firstComponents[index] || 0) - (secondComponents[index] || 0);
    if (difference !== 0) return difference;
  }
  return 0;
}
