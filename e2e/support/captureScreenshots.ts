const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];

const LAYOUT_SETTLE_MS = 400;

/** Saves the current state at each phone size, as output/screenshots/SIZE/`name`.png. */
export async function captureScreenshots(page, name) {
  const devTools = await page.context().newCDPSession(page);
  for (const { width, height, insets } of PHONES.toReversed()) {
    await page.setViewportSize({ width, height });
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    await page.screenshot({ path: `output/screenshots/${width}x${height}/${name}.png` });
  }
}
