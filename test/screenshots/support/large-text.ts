/** Runs in the page. It scales each text as React Native does, up to its `maxFontSizeMultiplier`. */
function scaleTexts(fontScale) {
  const scaledElements = new WeakSet();

  // react-native-web drops both props, so they are read from the element's React fiber.
  function getTextScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  new MutationObserver(() => {
    const newElements = [
      ...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea'),
    ]
      .filter((element) => !scaledElements.has(element))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of newElements) {
      const scale = getTextScale(element);
      scaledElements.add(element);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Emulates the system's text size in a preview page that has not loaded yet. */
export async function emulateFontScale(page, fontScale) {
  await page.addInitScript(scaleTexts, fontScale);
  // useWindowDimensions of react-native-web reports a constant.
  await page.route('**/_expo/static/js/**', async (route) => {
    const bundle = await (await route.fetch()).text();
    const body = bundle.replaceAll('fontScale: 1,', `fontScale: ${fontScale},`);
    await route.fulfill({ contentType: 'text/javascript', body });
  });
}
