import type { Theme, Tone } from './themes';

/** The colour roles that text and icons can take. */
export type ContentColor =
  'primary' | 'secondary' | 'onAccent' | 'onDanger' | 'sun' | Tone;

export function getContentColor(theme: Theme, color: ContentColor): string {
  switch (color) {
    case 'primary':
      return theme.colors.text;
    case 'secondary':
      return theme.colors.secondaryText;
    case 'onAccent':
    case 'onDanger':
    case 'sun':
      return theme.colors[color];
    default:
      return theme.tones[color].text;
  }
}
