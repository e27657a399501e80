import { transformAsync } from '@babel/core';
import { transformWithOxc } from 'vite';

const WORKLET_PACKAGES =
  /node_modules\/react-native-(reanimated|gesture-handler|sortables|actions-sheet|drawer-layout|keyboard-controller)\//;

// Babel is slow, so it sees only files that mark a worklet or call a function that takes one.
const WORKLET_SYNTAX =
  /['"]worklet['"]|\b(useAnimated\w+|useDerivedValue|useFrameCallback|use\w+Gesture|with(Timing|Spring|Decay|Repeat)|runOnUI|scheduleOnUI)\(|\bGesture\./;

function compileWorklets(source, filename) {
  return transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    sourceMaps: true,
    plugins: [
      '@babel/plugin-transform-flow-strip-types',
      ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
      'react-native-worklets/plugin',
    ],
  });
}

/** Compiles what Metro compiles for the phone: JSX in .js files, and worklets. */
export function createBabelPlugin() {
  return {
    name: 'react-native-syntax',
    enforce: 'pre',
    transform: {
      filter: { id: { include: /\.js(\?|$)/, exclude: /^\0|\/\.vite\// } },
      async handler(source, id) {
        const [filename] = id.split('?');
        const isLibrary = filename.includes('/node_modules/');
        const mayHaveWorklets = !isLibrary || WORKLET_PACKAGES.test(filename);
        if (mayHaveWorklets && WORKLET_SYNTAX.test(source)) {
          const { code, map } = await compileWorklets(source, filename);
          return { code, map };
        }
        return isLibrary
          ? null
          : transformWithOxc(source, filename, {
              lang: 'jsx',
              jsx: { runtime: 'automatic' },
            });
      },
    },
  };
}
