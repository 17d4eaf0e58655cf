// Runs before `npm test`, whose browser tests come last.
import { getChromiumLaunchOptions } from './chromium';

getChromiumLaunchOptions();
