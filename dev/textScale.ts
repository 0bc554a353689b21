import { clampNumber } from '@lib/math';

import { getUrlParameter } from './urlParameters';

export const TEXT_SCALE = clampNumber(Number(getUrlParameter('textScale')) || 1, 0.8, 3);

/** Simulates the system text size by scaling the CSS rules that StyleSheet.create generated. */
export function applyTextScale() {
  if (TEXT_SCALE === 1) return;
  document.documentElement.style.setProperty('--text-scale', String(TEXT_SCALE));
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
    for (const property of ['font-size', 'line-height']) {
      const value = style.getPropertyValue(property);
      if (value.endsWith('px')) style.setProperty(property, `calc(${value} * var(--text-scale))`);
    }
  }
}
