const SMALL = { width: 320, height: 568 };
const TEXT_SCALE = 1.6;

// A browser has no setting like a phone's text size, so every font size in the app's styles is raised.
function enlargeText(scale) {
  addEventListener('load', () => {
    for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
      for (const name of ['fontSize', 'lineHeight']) {
        if (style?.[name].endsWith('px')) style[name] = `${parseFloat(style[name]) * scale}px`;
      }
    }
  });
}

/** Options for `openPhone`. */
export const SCREEN_SIZES = {
  small: { viewport: SMALL },
  phone: {},
  largeText: { prepare: (page) => page.addInitScript(enlargeText, TEXT_SCALE) },
  desktop: { viewport: { width: 1280, height: 800 } },
};
