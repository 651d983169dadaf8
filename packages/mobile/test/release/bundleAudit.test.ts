import { DEV_WEARABLE_SECRET } from '../../../server/dev/devKeys';
import { TRIAL_LOGIN } from '../../../server/dev/testLogins';
import { auditBundle } from '../../scripts/bundleAudit';

test('accepts app, shared and library modules', () => {
  const sourcePaths = [
    'packages/mobile/src/devices/clock.ts',
    'packages/shared/src/index.ts',
    'node_modules/react-native/scripts/dev/index.js',
  ];
  expect(auditBundle({ code: 'guide()', sourcePaths })).toEqual([]);
});

test.each([
  'packages/mobile/dev/devices/clock.ts',
  'packages/mobile/test/support/fixedMaps.ts',
  'packages/server/src/app.ts',
])('reports the module %s', sourcePath => {
  expect(auditBundle({ code: '', sourcePaths: [sourcePath] })).toEqual([
    `Development module: ${sourcePath}`,
  ]);
});

test.each([DEV_WEARABLE_SECRET, TRIAL_LOGIN.email, TRIAL_LOGIN.password])(
  'reports the string %s',
  secret => {
    expect(
      auditBundle({ code: `signIn("${secret}")`, sourcePaths: [] })
    ).toEqual([`Development secret: ${secret}`]);
  }
);
