/** The browser preview. `scenario.ts` lists the URL parameters. */
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

import type * as preview from './startPreview';

// Skia's modules read CanvasKit as they load, so the app is required only after it is there.
void LoadSkiaWeb({ locateFile: () => canvasKitUrl }).then(() =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro cannot split a bundle outside the entry's directory.
  (require('./startPreview') as typeof preview).startPreview(),
);
