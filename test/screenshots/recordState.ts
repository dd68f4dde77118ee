import { AxeBuilder } from "@axe-core/playwright";
import path from "node:path";

import { expect, test } from "../e2e/support/test";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots/all");
const VIEWPORTS = {
  landscape: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};
const COLOR_SCHEMES = ["light", "dark"];
const LANGUAGES = ["en", "zh"];
/** Longer than the longest animation. */
const SETTLE_DELAY_MS = 350;
/** A regular expression over names such as `phone-dark-zh` that limits the variants rendered. */
const VARIANT_FILTER = new RegExp(process.env.SCREENSHOT_VARIANTS ?? "");

function setLanguage(page, language) {
  return page.evaluate((languageTag) => {
    Object.defineProperty(navigator, "languages", { value: [languageTag], configurable: true });
    window.dispatchEvent(new Event("languagechange"));
  }, language);
}

async function applyVariant(page, viewport, colorScheme, language) {
  await page.emulateMedia({ colorScheme });
  // react-native-web misses a scheme change that arrives in the same frame as another update.
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
  await page.setViewportSize(viewport);
  await setLanguage(page, language);
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

async function saveScreenshots(page, stateName) {
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    for (const colorScheme of COLOR_SCHEMES) {
      for (const language of LANGUAGES) {
        const variantName = `${viewportName}-${colorScheme}-${language}`;
        if (VARIANT_FILTER.test(variantName)) {
          await applyVariant(page, viewport, colorScheme, language);
          await page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, variantName, `${stateName}.png`),
          });
        }
      }
    }
  }
}

async function expectNoSeriousViolations(page, stateName) {
  for (const colorScheme of COLOR_SCHEMES) {
    await applyVariant(page, page.viewportSize(), colorScheme, "en-US");
    const { violations } = await new AxeBuilder({ page }).analyze();
    const descriptions = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
    expect(descriptions, `${stateName} in the ${colorScheme} theme`).toEqual([]);
  }
}

/**
 * Records the state that the page shows. The screenshots project saves it in each size, theme and
 * language, and the accessibility project scans it with axe. Both then restore the page.
 */
export async function recordState(page, stateName) {
  const initialViewport = page.viewportSize();
  if (test.info().project.name === "screenshots") {
    await saveScreenshots(page, stateName);
  } else {
    await expectNoSeriousViolations(page, stateName);
  }
  await applyVariant(page, initialViewport, "light", "en-US");
}
