import { execSync } from 'node:child_process';

export const SMALL_PHONE = { width: 360, height: 640 };
export const SHORT_PHONE = { width: 375, height: 667 };
export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

export const TOUCH_DEVICE = {
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: 'America/Toronto',
};

export const LAUNCH_OPTIONS = {
  executablePath:
    process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
};
