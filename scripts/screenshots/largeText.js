/**
 * Runs in the page. A browser has no system font scale, so this approximates 200% by scaling each
 * text element up to the limit that MAXIMUM_FONT_SCALES gives it on a phone.
 */
function scaleTextElements(isEnabled) {
  const STYLE_ID = 'large-text';
  document.getElementById(STYLE_ID)?.remove();
  if (!isEnabled) {
    return;
  }

  // react-native-web drops maxFontSizeMultiplier, so it is read from the nearest React props.
  function getScaleLimit(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? 1;
  }

  const rules = [...document.querySelectorAll('[dir="auto"], input, textarea')].map(
    (element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = getScaleLimit(element);
      element.dataset.textIndex = index;
      return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
    },
  );
  document.head.append(
    Object.assign(document.createElement('style'), { id: STYLE_ID, textContent: rules.join('\n') }),
  );
}

export async function setLargeText(page, isEnabled) {
  await page.evaluate((fontScale) => window.setFontScale(fontScale), isEnabled ? 2 : 1);
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1500 })),
  );
  await page.evaluate(scaleTextElements, isEnabled);
}
