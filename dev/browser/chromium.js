import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const onPath = () => NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  const path = process.env.CHROMIUM_PATH || onPath();
  if (!path) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return path;
}

export const LAUNCH_OPTIONS = { executablePath: findChromium(), args: ['--disable-quic'] };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Asia/Shanghai',
};
