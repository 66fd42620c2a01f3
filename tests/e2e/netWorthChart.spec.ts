import { expect, openApp, test } from '../support/browser';

const SELECTED_POINT = /, 202\d · \$/;
const STEP_COUNT = 10;

test.use({ hasTouch: true });

/** Puts a finger on the chart's center and moves it by the offsets, without lifting it. */
async function dragOverChart(page, offsetX, offsetY) {
  await openApp(page, '/net-worth', { isDemo: true });
  const chart = page.getByRole('img', { name: /^Chart/ });
  await expect(chart).toBeVisible();
  // The chart moves up when today's rates arrive and their banner goes.
  await expect(page.getByText(/^Using exchange rates/)).toBeHidden();
  const { x, y, width, height } = await chart.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const touchPoint = {
      x: x + width / 2 + (offsetX * step) / STEP_COUNT,
      y: y + height / 2 + (offsetY * step) / STEP_COUNT,
    };
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [touchPoint] });
  }
  return { chart, initialY: y };
}

test('a sideways drag shows the point under the finger', async ({ page }) => {
  await dragOverChart(page, 120, 0);

  await expect(page.getByText(SELECTED_POINT)).toBeVisible();
});

test('a vertical drag scrolls the screen', async ({ page }) => {
  const { chart, initialY } = await dragOverChart(page, 0, -160);

  await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(initialY - 50);
});
