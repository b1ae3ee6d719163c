import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** Packages that ship only ES modules or untranspiled source, beyond those that the preset knows. */
const ALSO_TRANSFORMED = '@iconify-icons|@noble|@hookform|color|uqr|victory';

function projectFor(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [ignored, ...alsoIgnored] = preset.transformIgnorePatterns;
  const [transformer, options] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    displayName: platform,
    rootDir: import.meta.dirname,
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      ...preset.transform,
      // The app's own Babel configuration is not where Jest looks for one.
      '\\.[jt]sx?$': [
        transformer,
        {
          ...options,
          presets: ['babel-preset-expo'],
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: [ignored.replace('(?!(', `(?!(${ALSO_TRANSFORMED}|`), ...alsoIgnored],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      './support/hermes.ts',
      './support/native-modules.ts',
      './support/hardware.ts',
    ],
  };
}

export default {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: './support/global-setup.mjs',
  // From a cold cache, each worker would compile the whole app for itself.
  maxWorkers: 1,
  // The app keeps timers for as long as it lives, as on a phone.
  forceExit: true,
  testTimeout: 180_000,
};
