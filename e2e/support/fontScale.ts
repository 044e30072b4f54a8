import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/**
 * Enlarges the rendered text as a phone's font scale does, and returns a function that restores it.
 * `useWindowDimensions` still reports a `fontScale` of 1.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  const animations = await page.evaluateHandle(scaleTextElements, fontScale);
  return () => animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}

/** Runs in the browser. An animation overrides a style without changing what React has set. */
function scaleTextElements(fontScale: number): Animation[] {
  // react-native-web drops the scaling props, so they are read from React's tree.
  function findTextProp<Name extends keyof TextProps>(element: Element, name: Name) {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    let fiber: Fiber | null | undefined = entry?.[1];
    while (fiber && fiber.memoizedProps?.[name] === undefined) fiber = fiber.return;
    return fiber?.memoizedProps?.[name];
  }

  function getScaledStyle(element: Element): Keyframe {
    const isFixed =
      findTextProp(element, 'allowFontScaling') === false ||
      findTextProp(element, 'adjustsFontSizeToFit');
    const maxScale = isFixed ? 1 : (findTextProp(element, 'maxFontSizeMultiplier') ?? Infinity);
    const scaleLength = (length: string) =>
      length.replace(/[\d.]+/, (pixels) => String(Number(pixels) * Math.min(fontScale, maxScale)));
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
  }

  function hasText(element: Element): boolean {
    return (
      element.matches('input, textarea') ||
      [...element.childNodes].some((node) => node instanceof Text)
    );
  }

  // Nested text inherits its size, so every size is read before any is changed.
  return [...document.querySelectorAll('body :not(svg *)')]
    .filter(hasText)
    .map((element) => ({ element, style: getScaledStyle(element) }))
    .map(({ element, style }) => element.animate([style], { fill: 'forwards' }));
}
