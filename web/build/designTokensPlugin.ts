import type { Plugin } from 'vite';
import {
  durationsMs,
  fixedColors,
  palettes,
  radius,
  sizes,
  space,
  typeScale,
  type ColorScheme,
} from '../../src/styles/designTokens';

const ROOT_FONT_SIZE_PX = 16;
const DEFAULT_LINE_HEIGHT = 1.4;
const PLACEHOLDER = '/* design-tokens */';

function convertToKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function declareVariables<Value>(
  prefix: string,
  tokens: Record<string, Value>,
  formatValue: (value: Value) => string = String,
): string {
  return Object.entries(tokens)
    .map(([name, value]) => `--${prefix}-${convertToKebabCase(name)}: ${formatValue(value)};`)
    .join('\n');
}

function declareColors(colorScheme: ColorScheme): string {
  return `color-scheme: ${colorScheme};\n${declareVariables('color', palettes[colorScheme])}`;
}

function formatPixels(value: number): string {
  return `${value}px`;
}

// Font sizes are in rem so that they follow the browser's text size setting.
function formatFont(style: { fontSize: number; fontWeight: string; lineHeight?: number }): string {
  const lineHeight = style.lineHeight ? style.lineHeight / style.fontSize : DEFAULT_LINE_HEIGHT;
  const fontSize = `${style.fontSize / ROOT_FONT_SIZE_PX}rem`;
  return `${style.fontWeight} ${fontSize}/${lineHeight.toFixed(2)} var(--font-family)`;
}

// Before Safari 17.4, Chrome 122 and Firefox 120, `::backdrop` inherits no variables.
function createDesignTokensCss(): string {
  return `
:root, ::backdrop {
  ${declareColors('light')}
  ${declareVariables('color', fixedColors)}
  ${declareVariables('space', space, formatPixels)}
  ${declareVariables('radius', radius, formatPixels)}
  ${declareVariables('size', sizes, formatPixels)}
  ${declareVariables('duration', durationsMs, (value) => `${value}ms`)}
  ${declareVariables('font', typeScale, formatFont)}
}
@media (prefers-color-scheme: dark) { :root, ::backdrop { ${declareColors('dark')} } }
[data-color-scheme='dark'] { ${declareColors('dark')} }`;
}

/** Expands the design-tokens comment of a style sheet into CSS variables. */
export function designTokensPlugin(): Plugin {
  return {
    name: 'cuelight:design-tokens',
    enforce: 'pre',
    transform: {
      filter: { id: /\.css$/, code: PLACEHOLDER },
      handler: (css) => ({ code: css.replace(PLACEHOLDER, createDesignTokensCss()), map: null }),
    },
  };
}
