// The permitted import directions, as `no-restricted-imports` rules per layer.
const MOBILE = 'packages/mobile/src';
const SERVER = 'packages/server/src';

const NATIVE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  '@react-native-voice/*',
  '@rnmapbox/*',
  'react-native-*',
  '!react-native-gesture-handler',
  '!react-native-safe-area-context',
  '!react-native-svg',
];
const VIEW_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'context'];
// The runtime joins these by callbacks; they never import each other.
const FEATURES = [
  'account',
  'diagnostics',
  'explore',
  'guidance',
  'search',
  'wearable',
];
const BASE_FEATURES = ['permissions', 'position', 'settings', 'speech'];
const ABOVE_FEATURES = [...VIEW_LAYERS, 'runtime'];
const ABOVE_STORES = [...ABOVE_FEATURES, ...FEATURES, ...BASE_FEATURES];
const ABOVE_SERVICES = [...ABOVE_STORES, 'stores'];

function forbidDirectories(directories) {
  return {
    regex: `^(\\.\\./)+(${directories.join('|')})(/|$)`,
    message: 'This import breaks the layer order in docs/architecture.md.',
  };
}

const NO_STAND_INS = {
  regex: '^\\..*/(dev|test)/',
  message: 'Source files must not import from dev/ or test/.',
};
const NO_NATIVE_LIBRARIES = {
  group: NATIVE_LIBRARIES,
  message: 'Only devices/phone/ imports a library that needs a phone.',
};
const NO_PHONE_ADAPTERS = {
  regex: '^\\..*/phone(/|$)',
  message: 'Only index.js imports devices/phone/.',
};
const NO_REACT = {
  group: ['react', 'react-native'],
  message: 'This layer runs outside React.',
};
const NO_RAW_CONTROLS = {
  group: ['react-native'],
  importNames: ['Pressable', 'Switch', 'Text', 'TextInput', 'TouchableOpacity'],
  message: 'Use the component kit, which requires a label, role and hint.',
};

function restrictImports(files, patterns) {
  const allPatterns = [NO_STAND_INS, ...patterns];
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: allPatterns }] },
  };
}

function restrictMobileLayers(layers, patterns) {
  return restrictImports(
    layers.map(layer => `${MOBILE}/${layer}/**/*.{ts,tsx}`),
    [NO_NATIVE_LIBRARIES, NO_PHONE_ADAPTERS, ...patterns]
  );
}

function restrictFeature(feature) {
  const otherFeatures = FEATURES.filter(name => name !== feature);
  return restrictMobileLayers(
    [feature],
    [NO_REACT, forbidDirectories([...ABOVE_FEATURES, ...otherFeatures])]
  );
}

export const importDirectionConfigs = [
  restrictImports(
    ['packages/shared/src/**/*.ts'],
    [
      {
        group: ['node:*', '@noonward/*', 'react*'],
        message: 'shared performs no I/O.',
      },
    ]
  ),

  restrictImports([`${SERVER}/**/*.ts`], []),
  restrictImports(
    [`${SERVER}/routes/**/*.ts`],
    [
      {
        regex: '/services/db/|^(pg|kysely)$',
        message: 'Routes reach the database through a service.',
      },
    ]
  ),
  restrictImports(
    [`${SERVER}/services/**/*.ts`],
    [forbidDirectories(['routes', 'middleware', 'jobs', 'scripts', 'app'])]
  ),
  restrictImports(
    [`${SERVER}/services/db/**/*.ts`],
    [
      forbidDirectories([
        'routes',
        'accounts',
        'places',
        'wearables',
        'mail',
        'maps',
      ]),
    ]
  ),

  restrictImports(
    ['packages/mobile/App.tsx', `${MOBILE}/*.ts`],
    [NO_NATIVE_LIBRARIES, NO_PHONE_ADAPTERS]
  ),
  restrictMobileLayers(['screens', 'navigation'], [NO_RAW_CONTROLS]),
  restrictMobileLayers(
    ['hooks', 'context'],
    [NO_RAW_CONTROLS, forbidDirectories(['screens'])]
  ),
  restrictMobileLayers(['components'], [forbidDirectories(['screens'])]),
  ...[...FEATURES, ...BASE_FEATURES].map(restrictFeature),
  restrictMobileLayers(['stores'], [NO_REACT, forbidDirectories(ABOVE_STORES)]),
  restrictMobileLayers(
    ['services'],
    [NO_REACT, forbidDirectories(ABOVE_SERVICES)]
  ),
  restrictMobileLayers(
    ['devices'],
    [forbidDirectories([...ABOVE_SERVICES, 'services'])]
  ),
  restrictImports(
    [`${MOBILE}/devices/phone/**/*.{ts,tsx}`],
    [
      {
        regex: `^\\.\\./\\.\\./(${[...ABOVE_SERVICES, 'services'].join('|')})(/|$)`,
        message:
          'A phone adapter depends only on device interfaces, theme and config.',
      },
    ]
  ),
  restrictImports(
    [
      `${MOBILE}/{theme,config}/**/*.ts`,
      `${MOBILE}/navigation/screenParams.ts`,
    ],
    [
      NO_NATIVE_LIBRARIES,
      { regex: '^\\.\\./', message: 'This module imports no other app layer.' },
    ]
  ),
];
