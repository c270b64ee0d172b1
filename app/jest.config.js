const transformed = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'marked',
  'nanoevents',
  'age-encryption',
  '@noble',
  '@scure',
  'write-excel-file',
  'fflate',
];

function project(platform) {
  const babel = {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/test/setup.js'],
    transform: { '\\.[jt]sx?$': ['babel-jest', babel], '\\.mjs$': ['babel-jest', babel] },
    transformIgnorePatterns: [
      `/node_modules/(?!${transformed.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/start-server.js',
  globalTeardown: '<rootDir>/test/stop-server.js',
  testTimeout: 180_000,
};
