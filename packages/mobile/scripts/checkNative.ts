// The checks of the phone builds that need no SDK: autolinking, codegen, the release
// bundles and the Hermes compiler. It compiles no Kotlin, Java, Swift or Objective-C.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { auditBundle } from './bundleAudit';
import { MOBILE_DIRECTORY, REPOSITORY_DIRECTORY } from './paths';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'out/native');
const HERMES_COMPILER = path.join(
  REPOSITORY_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
);

type Platform = (typeof PLATFORMS)[number];

interface CliConfig {
  project: Record<Platform, object | null>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function runProgram(program: string, args: string[]): string {
  return execFileSync(program, args, {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
  });
}

function runReactNative(args: string[]): string {
  return runProgram('npx', ['--no', 'react-native', ...args]);
}

function checkAutolinking(
  { project, dependencies }: CliConfig,
  platform: Platform
): void {
  assert(
    project[platform],
    `react-native config found no ${platform} project.`
  );
  const libraries = Object.values(dependencies).filter(
    ({ platforms }) => platforms[platform]
  );
  assert(
    libraries.length > 0,
    `react-native config linked no ${platform} library.`
  );
  console.log(`${platform}: ${libraries.length} libraries autolinked`);
}

function checkCodegen(platform: Platform): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  runReactNative([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputPath}`,
  ]);
  console.log(`${platform}: codegen passed`);
}

function checkReleaseBundle(platform: Platform): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in Gradle and Xcode, Hermes gets the bundle unminified.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${bundlePath}.assets`,
  ]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const sourcePaths = sources.map(source =>
    path.relative(REPOSITORY_DIRECTORY, source)
  );
  assert(
    sourcePaths.includes('packages/mobile/index.js'),
    'The source map does not list index.js.'
  );
  const violations = auditBundle({
    code: readFileSync(bundlePath, 'utf8'),
    sourcePaths,
  });
  assert(violations.length === 0, violations.join('\n'));
  console.log(
    `${platform}: ${sources.length} modules bundled, no development code or secret`
  );

  runProgram(HERMES_COMPILER, [
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(`${platform}: Hermes bytecode compiled`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const cliConfig = JSON.parse(runReactNative(['config'])) as CliConfig;
for (const platform of PLATFORMS) {
  checkAutolinking(cliConfig, platform);
  checkCodegen(platform);
  checkReleaseBundle(platform);
}
