import which from 'which';

export function findChromium(): string {
  const path = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser']
    .map(name => name && which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!path) {
    throw new Error(
      'chromium is not on PATH. Install it, or set CHROMIUM_PATH in .env.',
    );
  }
  return path;
}
