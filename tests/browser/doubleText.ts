import { expect } from './fixtures';

const TEXT = '[dir=auto]:not([aria-hidden] > [style*=font-size])';
const STYLE = `${TEXT} { zoom: 2 } ${TEXT}[data-testid="1.5"] { zoom: 1.5 }`;

/** As a phone's setting would: the text grows up to its cap, pictures do not, and the app is told. */
export async function doubleText(page) {
  await page.route('**/_expo/**/*.js', async (route) => {
    let code = await (await route.fetch()).text();
    // The web drops the cap, so it is passed under a name that reaches the page.
    for (const [usual, doubled] of [
      ['fontScale:1', 'fontScale:2'],
      ['maxFontSizeMultiplier:', 'testID:'],
    ]) {
      expect(code.includes(usual), usual).toBe(true);
      code = code.replaceAll(usual, doubled);
    }
    await route.fulfill({
      contentType: 'text/javascript; charset=utf-8',
      body: `document.head.insertAdjacentHTML('beforeend', '<style>${STYLE}</style>');${code}`,
    });
  });
}
