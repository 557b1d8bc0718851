// Runs in the page. Browsers have no system text size, so this does what a
// phone does at 200%: it reports the scale, and grows each text up to its limit.
import {Dimensions} from 'react-native';

const SCALE = 2;
const grown = new WeakSet();

const limitOf = element => {
  const key = Object.keys(element).find(name =>
    name.startsWith('__reactFiber'),
  );
  let fiber = element[key]?.return;
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    const {allowFontScaling, maxFontSizeMultiplier} = fiber.memoizedProps ?? {};
    if (allowFontScaling === false || maxFontSizeMultiplier) {
      return maxFontSizeMultiplier ?? 1;
    }
  }
  return SCALE;
};

const growAll = () => {
  for (const element of document.querySelectorAll('#root [dir=auto]')) {
    if (!grown.has(element)) {
      grown.add(element);
      const {fontSize, lineHeight} = getComputedStyle(element);
      const grow = size => `${parseFloat(size) * limitOf(element)}px`;
      Object.assign(element.style, {
        fontSize: grow(fontSize),
        lineHeight: grow(lineHeight),
      });
    }
  }
};

Dimensions.get('window').fontScale = SCALE;
new MutationObserver(growAll).observe(document.body, {
  childList: true,
  subtree: true,
});
growAll();
