import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { phoneOptions } from "./browser-options";

/** Tall enough to lay out a whole screen, so that nothing is hidden by scrolling. */
const NARROW_VIEWPORT = { width: 320, height: 1600 };

/** Runs in the page. Lists the text that is truncated or lies outside its own box or the screen. */
function listClippedText() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const clippedTexts = [];
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement;
    if (!element.checkVisibility() || element.closest("[aria-hidden=true]")) continue;
    const range = document.createRange();
    range.selectNodeContents(walker.currentNode);
    const text = range.getBoundingClientRect();
    const container = element.parentElement.getBoundingClientRect();
    const isOutside =
      text.left < Math.max(0, container.left) - 1 ||
      text.right > Math.min(innerWidth, container.right) + 5;
    const isTruncated =
      getComputedStyle(element).overflow !== "visible" &&
      element.scrollHeight > element.clientHeight + 4;
    if (isOutside || isTruncated) clippedTexts.push(walker.currentNode.textContent);
  }
  return clippedTexts;
}

async function saveScreenshot(page, name) {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (!directory) return;
  // Images and animations have no completion signal.
  await page.waitForTimeout(700);
  await page.screenshot({ path: `${directory}/${name}.png` });
}

async function listSeriousFindings(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Expects no clipped text at 320 pixels, and no serious axe finding. */
export async function checkScreen(page, name) {
  await saveScreenshot(page, name);
  await page.setViewportSize(NARROW_VIEWPORT);
  expect.soft(await listSeriousFindings(page), `axe findings on ${name}`).toEqual([]);
  // A list lays its rows out again a moment after the resize.
  await expect.poll(() => page.evaluate(listClippedText), `clipped text on ${name}`).toEqual([]);
  await saveScreenshot(page, `narrow/${name}`);
  await page.setViewportSize(phoneOptions.viewport);
}
