import { createContext, useContext } from 'react';
import { Platform, type TextStyle } from 'react-native';

const LIGHT = {
  ground: '#F5F6F8',
  surface: '#FFFFFF',
  ink: '#141B26',
  muted: '#525C6B',
  rule: '#DCE0E7',
  border: '#7C8696',
  accent: '#1F4494',
  onAccent: '#FFFFFF',
  accentTint: '#E6ECF8',
  green: '#1C6E42',
  greenTint: '#E4F2E9',
  amber: '#875400',
  amberTint: '#FBF0D9',
  red: '#B3261E',
  redTint: '#FBE8E6',
  plum: '#86257F',
  plumTint: '#F7E8F6',
};

export type Colours = typeof LIGHT;
export type Colour = keyof Colours;

/** Green, amber and red are for budget states. Plum is for errors and destructive actions. */
export type Tone = 'accent' | 'green' | 'amber' | 'red' | 'plum';

const DARK: Colours = {
  ground: '#0E1218',
  surface: '#171D26',
  ink: '#E7EBF1',
  muted: '#A2ACBB',
  rule: '#2A323F',
  border: '#6C7789',
  accent: '#9DB9F5',
  onAccent: '#0E1218',
  accentTint: '#1C2942',
  green: '#72CF9A',
  greenTint: '#14291E',
  amber: '#EDB854',
  amberTint: '#2F2510',
  red: '#F5938B',
  redTint: '#351918',
  plum: '#E7A3E1',
  plumTint: '#30192F',
};

/** A context, since that also reaches a list that is hidden while the scheme changes. */
export const DarkContext = createContext(false);

export function useColours(): Colours {
  return useContext(DarkContext) ? DARK : LIGHT;
}

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const RADIUS = { bar: 2, control: 6, sheet: 14 };
export const TOUCH = 44;
export const SCRIM = 'rgba(8, 11, 16, 0.55)';
export const READABLE = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

export const SANS = Platform.select({ web: 'system-ui, -apple-system, "Segoe UI", Roboto, sans-serif' });
const SERIF = Platform.select({ ios: 'Georgia', android: 'serif', default: 'Georgia, "Noto Serif", serif' });

/** Phones scale points by the user's text size. A browser does that only for rem. */
function sized(size: number, line: number, style: TextStyle = {}): TextStyle {
  const scalable = (points: number): number =>
    Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points;
  return {
    fontFamily: SANS,
    fontSize: scalable(size),
    lineHeight: scalable(line),
    fontVariant: ['tabular-nums'],
    ...style,
  };
}

/** A browser has no `maxFontSizeMultiplier`, which keeps titles and tabs from crowding out the page. */
export function capped({ fontSize, lineHeight }: TextStyle, most: number | null | undefined): TextStyle | null {
  const cap = (rem: unknown): number => `min(${rem}, ${parseFloat(String(rem)) * 16 * most!}px)` as unknown as number;
  return Platform.OS === 'web' && most ? { fontSize: cap(fontSize), lineHeight: cap(lineHeight) } : null;
}

export const TYPE = {
  verdict: sized(20, 27, { fontFamily: SERIF }),
  title: sized(18, 24, { fontFamily: SERIF }),
  heading: sized(17, 22, { fontWeight: '600' }),
  body: sized(16, 22),
  strong: sized(16, 22, { fontWeight: '600' }),
  small: sized(14, 19),
  label: sized(13, 17, { fontWeight: '500', letterSpacing: 0.3 }),
};
