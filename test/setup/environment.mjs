import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const { default: PresetEnvironment } = await import(iosPreset.testEnvironment);

const DEFAULT_TIME_ZONE = 'America/New_York';

const canvasKit = await loadCanvasKit();

/**
 * The iOS preset's environment, with two more globals:
 * - `CanvasKit`, which Skia's Jest setup draws with.
 * - `setTimeZone(name)`, which lasts until the end of the test. Test code cannot assign
 *   `process.env.TZ` itself, because Jest gives it a copy of `process.env`.
 */
export default class AppEnvironment extends PresetEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = DEFAULT_TIME_ZONE;
    this.global.CanvasKit = canvasKit;
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = DEFAULT_TIME_ZONE;
  }
}
