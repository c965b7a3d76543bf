import { FONT_FAMILY, MAX_FONT_SCALE, TEXT_STYLES } from '../../assets/theme/tokens';

const DISPLAY_SCALES_BY_FONT_SIZE = Object.fromEntries(
  Object.entries(TEXT_STYLES).map(([variant, { fontSize }]) => [fontSize, MAX_FONT_SCALE[variant]]),
);

/** Runs in the page. A browser has no font scale, so this applies the limits that AppText sets. */
function enlargeText({ displayFamily, displayScales, textScale }) {
  const measurements = [...document.querySelectorAll('#root [dir], [aria-modal] [dir]')].map(
    (element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        fontFamily,
        fontSize: parseFloat(fontSize),
        lineHeight: parseFloat(lineHeight),
      };
    },
  );
  for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
    const scale = fontFamily.includes(displayFamily) ? (displayScales[fontSize] ?? 1) : textScale;
    element.style.fontSize = `${fontSize * scale}px`;
    element.style.lineHeight = `${lineHeight * scale}px`;
  }
}

/** Simulates font scale 2 on the text that is on the page now. */
export function enlargePageText(page) {
  return page.evaluate(enlargeText, {
    displayFamily: FONT_FAMILY.display,
    displayScales: DISPLAY_SCALES_BY_FONT_SIZE,
    textScale: MAX_FONT_SCALE.text,
  });
}
