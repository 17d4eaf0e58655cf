import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell takes half the CPU time of the full browser.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** Finds Chromium at `CHROMIUM_PATH` or on `PATH`. Without it, ends the process with one message. */
export function getChromiumLaunchOptions(): { executablePath: string } {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) => PATH.split(path.delimiter).map((directory) => path.join(directory, name)));
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (executablePath) return { executablePath };

  const location = CHROMIUM_PATH ? `at CHROMIUM_PATH=${CHROMIUM_PATH}` : `on PATH as ${EXECUTABLE_NAMES.join(', ')}`;
  console.error(`Cannot find Chromium ${location}. Install it, or set CHROMIUM_PATH to its executable.`);
  process.exit(1);
}
