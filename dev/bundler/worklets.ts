import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

export const APP_CODE = /\/frontend\/src\/[^?]*\.tsx?$/;
export const ANIMATING_LIBRARIES =
  /\/(react-native-(reanimated|worklets|gesture-handler|skia)|bottom-sheet)\/[^?]*\.js$/;
const SIGNS_OF_A_WORKLET =
  /['"]worklet['"]|use(Animated\w+|DerivedValue|FrameCallback|\w+Gesture)\b|Gesture\.|with(Timing|Spring|Decay|Repeat)|OnUI/;

/** Runs the Babel step that Reanimated needs, as Metro does for the phone. */
export function worklets(...files: RegExp[]): Plugin {
  return {
    name: 'worklets',
    enforce: 'post',
    transform: {
      filter: { id: files, code: SIGNS_OF_A_WORKLET },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}
