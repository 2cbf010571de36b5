import { basename } from 'node:path';
import { createContext, runInContext, runInNewContext } from 'node:vm';

import { transformFileSync } from '@babel/core';

import { readText } from './files';
import { runNode } from './runNode';

const LIBRARY_DIRECTORY = 'node_modules/expo-widgets';

/** Builds the script that the widget extension evaluates layouts in, as an Xcode build does. */
export function buildRuntimeScript() {
  runNode([`${LIBRARY_DIRECTORY}/scripts/build-bundle.mjs`]);
  return readText(LIBRARY_DIRECTORY, 'bundle/build/ExpoWidgets.bundle');
}

/** Compiles a layout file as Metro does for iOS, and returns `render(props, environment)`. */
export function loadLayout(path, runtimeScript, { isDev }) {
  const { code } = transformFileSync(path, {
    envName: isDev ? 'development' : 'production',
    caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev },
  });
  const exports = {};
  runInNewContext(code, { exports, require: () => ({}) });

  const runtime = createContext();
  runInContext(runtimeScript, runtime);
  runtime.__expoWidgetLayout = runInContext(`(${exports[basename(path, '.js')]})`, runtime);
  return runtime.__expoWidgetRender;
}

/** Flattens a rendered tree into its view nodes. */
export function listNodes(node) {
  if (!node) return [];
  return [node, ...[node.props.children].flat().flatMap(listNodes)];
}
