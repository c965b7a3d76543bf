const FONT_SCALE = 2;

/** Runs in the page. A browser has no font scale, so this scales each Text as a phone would. */
function enlargeText(fontScale) {
  // react-native-web drops the scaling props, so they are read from the element's React fibers.
  function getScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(maxFontSizeMultiplier, fontScale);
    }
    return fontScale;
  }

  const elements = [...document.querySelectorAll('[dir="auto"]:not([data-enlarged])')];
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  elements.forEach((element, index) => {
    const scale = getScale(element);
    element.style.fontSize = `${sizes[index].fontSize * scale}px`;
    element.style.lineHeight = `${sizes[index].lineHeight * scale}px`;
    element.dataset.enlarged = 'true';
  });
}

/** Simulates font scale 2 on the text that is on the page now and is not yet enlarged. */
export function enlargePageText(page) {
  return page.evaluate(enlargeText, FONT_SCALE);
}
