import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export function chromiumOptions(): LaunchOptions {
  const onPath = NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  const executablePath = process.env.CHROMIUM ?? onPath;
  if (!executablePath)
    throw new Error('Put Chromium on PATH, or set CHROMIUM to its program file.');
  return { executablePath, args: ['--disable-gpu', '--disable-software-rasterizer'] };
}
