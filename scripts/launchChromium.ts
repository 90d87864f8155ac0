import { chromium, type Browser } from 'playwright-core';
import which from 'which';

/** Launches the Chromium at `CHROMIUM_PATH`, or else the `chromium` on `PATH`. */
export async function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: await which(process.env.CHROMIUM_PATH ?? 'chromium') });
}
