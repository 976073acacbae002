import {expect, it, onTestFinished} from 'vitest';
import {launchChromium} from '../support/browser/launchChromium';

it("names the Tamil font in the SVG markup that the preview's printer draws", async () => {
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  await page.addStyleTag({path: 'dev/phone/preview.css'});
  await page.addScriptTag({path: 'dev/phone/inlineSvgFonts.ts'});
  await page.evaluate(() => {
    document.body.innerHTML = '<div><svg><text>பொன்னி அரிசி</text></svg></div>';
  });
  expect(await page.locator('svg').innerHTML()).toContain('Noto Sans Tamil');
});
