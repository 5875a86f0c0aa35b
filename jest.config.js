// These packages ship only ES modules or uncompiled source, so Jest has to compile them.
const ES_MODULES = [
  'p-timeout',
  'p-retry',
  'p-limit',
  'yocto-queue',
  'is-network-error',
  'preact',
  'jose',
  'lowdb',
  'steno',
];
const PHONE_MODULES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@notifee',
  '@flyerhq',
  'expo.*',
  '@?firebase',
];

const swc = ['@swc/jest', { jsc: { target: 'es2022' } }];

const allBut = (packages) => [`/node_modules/(?!(${packages.join('|')})/)`];
const fromRoot = (patterns) => patterns.map((pattern) => `<rootDir>/${pattern}`);

const inNode = (displayName, patterns) => ({
  displayName,
  testMatch: fromRoot(patterns),
  transform: { '\\.(m?js|tsx?)$': swc },
  transformIgnorePatterns: allBut(ES_MODULES),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: fromRoot(['build']),
});

const onPhone = (displayName, platform, patterns) => ({
  displayName,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  testMatch: fromRoot(patterns),
  setupFilesAfterEnv: fromRoot(['tests/support/native/setup.ts']),
  transform: {
    // These are large and already compiled, so they need nothing of the far slower Babel.
    '/node_modules/(@?firebase|@react-navigation|react-native-svg/lib)/.*\\.m?js$': swc,
    '\\.(m?js|tsx?)$': ['babel-jest', { caller: { platform } }],
  },
  transformIgnorePatterns: allBut([...ES_MODULES, ...PHONE_MODULES]),
  modulePathIgnorePatterns: fromRoot(['build']),
});

const wholeApp = (platform, pattern) => ({
  ...onPhone(`app-${platform}`, platform, [pattern]),
  setupFilesAfterEnv: fromRoot(['tests/support/native/setup.ts', 'tests/support/app/setup.ts']),
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    inNode('unit', [
      '{common,web,dev,scripts}/**/*.test.{ts,tsx}',
      'tests/{contracts,release}/**/*.test.ts',
    ]),
    inNode('server', ['functions/src/**/*.test.ts', 'tests/{rules,server}/**/*.test.ts']),
    {
      ...inNode('browser', ['tests/browser/**/*.test.ts']),
      setupFilesAfterEnv: fromRoot(['tests/support/browser/setup.ts']),
    },
    onPhone('android', 'android', ['src/**/!(*.ios).test.{ts,tsx}']),
    onPhone('ios', 'ios', ['src/services/**/!(*.android).test.{ts,tsx}']),
    wholeApp('android', 'tests/app/**/*.test.ts'),
    wholeApp('ios', 'tests/app/both-platforms/*.test.ts'),
  ],
};
