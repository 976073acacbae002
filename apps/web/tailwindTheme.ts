import {
  darkColors,
  lightColors,
  radii,
  type ThemeColors,
} from '@counterfoil/client/theme';
import plugin from 'tailwindcss/plugin';

/** Maps a Tailwind color name (`text-secondary`, `bg-card`) to its shared theme token. */
const COLOR_TOKENS = {
  background: 'background',
  card: 'card',
  raised: 'raised',
  border: 'border',
  foreground: 'text',
  secondary: 'secondaryText',
  accent: 'accent',
  button: 'button',
  'button-text': 'buttonText',
  'accent-text': 'accentText',
  success: 'successText',
  warning: 'warningText',
  danger: 'dangerText',
} satisfies Record<string, keyof ThemeColors>;

function createThemeRule(
  colors: ThemeColors,
  colorScheme: 'dark' | 'light',
): Record<string, string> {
  const variables = Object.entries(COLOR_TOKENS).map(([name, token]) => [
    `--color-${name}`,
    colors[token],
  ]);
  return {colorScheme, ...Object.fromEntries(variables)};
}

export default plugin(
  ({addBase}) => {
    const lightRule = createThemeRule(lightColors, 'light');
    addBase({
      ':root': createThemeRule(darkColors, 'dark'),
      ':root[data-theme="light"]': lightRule,
      '@media (prefers-color-scheme: light)': {
        ':root[data-theme="system"]': lightRule,
      },
      '@media print': {':root[data-theme]': lightRule},
    });
  },
  {
    theme: {
      extend: {
        colors: Object.fromEntries(
          Object.keys(COLOR_TOKENS).map(name => [name, `var(--color-${name})`]),
        ),
        borderRadius: Object.fromEntries(
          Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
        ),
      },
    },
  },
);
