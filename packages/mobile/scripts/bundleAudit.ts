// Finds development code and secrets in a release bundle.
import * as devKeys from '../../server/dev/devKeys';
import * as testLogins from '../../server/dev/testLogins';

const DEVELOPMENT_SOURCE_PATTERN =
  /^(packages\/server|packages\/[^/]+\/(dev|test|scripts)|e2e|bench)\//;

export interface Bundle {
  code: string;
  /** Relative to the repository root. */
  sourcePaths: string[];
}

/** Returns one line for each violation. */
export function auditBundle({ code, sourcePaths }: Bundle): string[] {
  const secrets = new Set([
    ...Object.values(devKeys),
    ...Object.values(testLogins).flatMap(({ email, password }) => [
      email,
      password,
    ]),
  ]);
  return [
    ...sourcePaths
      .filter(sourcePath => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath))
      .map(sourcePath => `Development module: ${sourcePath}`),
    ...[...secrets]
      .filter(secret => code.includes(secret))
      .map(secret => `Development secret: ${secret}`),
  ];
}
