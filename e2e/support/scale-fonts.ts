import type { Page } from '@playwright/test';

/** The fields of React's per-element node that lead to the props of the enclosing components. */
interface ReactFiber {
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  return: ReactFiber | null;
}

function applyFontScale(fontScale: number): Animation[] {
  // Only the stack header's title has this `aria-level`, and it keeps its size on a phone.
  const selector = '[dir="auto"]:not([aria-level="1"]), input, textarea';
  const elements = [...document.querySelectorAll(selector)];
  const keyframes = elements.map((element) => {
    // react-native-web does not render `maxFontSizeMultiplier`, so only the props have it.
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1] as
      ReactFiber | null | undefined;
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } =
      fiber?.memoizedProps ?? {};
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    };
  });
  // A filling animation overrides the styles without changing what React has rendered.
  return elements.map((element, index) =>
    element.animate(keyframes[index] ?? null, { fill: 'forwards' }),
  );
}

/**
 * Scales each text as a phone's text size setting does, up to its `maxFontSizeMultiplier`;
 * react-native-web has no such setting. Returns the function that restores the sizes.
 */
export async function scaleFonts(page: Page, fontScale: number): Promise<() => Promise<void>> {
  const animations = await page.evaluateHandle(applyFontScale, fontScale);
  return () => animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}
