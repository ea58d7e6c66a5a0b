/** A status colour role. The API's three levels are tones; `good` is also the accent. */
export type Tone = 'good' | 'moderate' | 'poor' | 'info' | 'neutral';

export type HeroTone = 'good' | 'moderate' | 'poor' | 'weather' | 'neutral';

export interface ToneColors {
  text: string;
  /** For charts, rings and dots; too low in contrast for text. */
  fill: string;
  /** Translucent background behind `text`. */
  tint: string;
}

export interface Theme {
  isDark: boolean;
  colors: {
    background: string;
    card: string;
    inset: string;
    divider: string;
    track: string;
    inputOutline: string;
    text: string;
    secondaryText: string;
    placeholder: string;
    accent: string;
    onAccent: string;
    danger: string;
    onDanger: string;
    switchThumb: string;
    scrim: string;
    sun: string;
  };
  tones: Record<Tone, ToneColors>;
  heroGradients: Record<HeroTone, [string, string]>;
  cardShadow: string | undefined;
}

const TONE_FILLS: Record<Tone, string> = {
  good: '#10B981',
  moderate: '#F59E0B',
  poor: '#EF4444',
  info: '#3B82F6',
  neutral: '#6B7280',
};
const TINT_ALPHA = '26';
const WEATHER_GRADIENT: [string, string] = ['#1E4B8F', '#0F2144'];

function createTone(tone: Tone, text: string): ToneColors {
  const fill = TONE_FILLS[tone];
  return { text, fill, tint: `${fill}${TINT_ALPHA}` };
}

const sharedColors = {
  inputOutline: '#6B7280',
  onAccent: '#0A0E1A',
  danger: '#DC2626',
  onDanger: '#FFFFFF',
  switchThumb: '#FFFFFF',
};

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    ...sharedColors,
    background: '#F4F5F7',
    card: '#FFFFFF',
    inset: '#F4F5F7',
    divider: '#11182712',
    track: '#1118271A',
    text: '#111827',
    secondaryText: '#4B5563',
    placeholder: '#666D7B',
    accent: '#10B981',
    scrim: '#0A0E1A80',
    sun: '#D97706',
  },
  tones: {
    good: createTone('good', '#047354'),
    moderate: createTone('moderate', '#92400E'),
    poor: createTone('poor', '#B91C1C'),
    info: createTone('info', '#1D4ED8'),
    neutral: createTone('neutral', '#4B5563'),
  },
  heroGradients: {
    good: ['#047857', '#064E3B'],
    moderate: ['#B45309', '#78350F'],
    poor: ['#B91C1C', '#7F1D1D'],
    weather: WEATHER_GRADIENT,
    neutral: ['#475569', '#1E293B'],
  },
  cardShadow: '0 2px 10px rgba(17, 24, 39, 0.06)',
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...sharedColors,
    background: '#0A0E1A',
    card: '#111827',
    inset: '#171F2E',
    divider: '#FFFFFF12',
    track: '#FFFFFF1A',
    text: '#FAFAFA',
    secondaryText: '#9CA3AF',
    placeholder: '#8B93A1',
    accent: '#34D399',
    scrim: '#000000A6',
    sun: '#FBBF24',
  },
  tones: {
    good: { ...createTone('good', '#34D399'), fill: '#34D399' },
    moderate: createTone('moderate', '#FBBF24'),
    poor: createTone('poor', '#F87171'),
    info: createTone('info', '#60A5FA'),
    neutral: createTone('neutral', '#9CA3AF'),
  },
  heroGradients: {
    good: ['#0F4436', '#05201A'],
    moderate: ['#54350B', '#241707'],
    poor: ['#5C1A1C', '#260D0E'],
    weather: WEATHER_GRADIENT,
    neutral: ['#283347', '#131A29'],
  },
  cardShadow: undefined,
};

function createHeroTheme(base: Theme, secondaryText: string): Theme {
  const text = '#FFFFFF';
  const tile = '#FFFFFF1A';
  const createHeroTone = (fill: string, darkText = fill): ToneColors => ({
    text: base.isDark ? darkText : text,
    fill,
    tint: tile,
  });
  return {
    ...base,
    colors: {
      ...base.colors,
      card: tile,
      inset: '#00000033',
      divider: '#FFFFFF14',
      track: '#FFFFFF24',
      text,
      secondaryText,
      accent: '#34D399',
      sun: '#FCD34D',
    },
    tones: {
      good: createHeroTone(base.isDark ? '#34D399' : '#6EE7B7', '#6EE7B7'),
      moderate: createHeroTone('#FBBF24'),
      poor: createHeroTone(base.isDark ? '#F87171' : '#FCA5A5', '#FCA5A5'),
      info: createHeroTone('#93C5FD'),
      neutral: createHeroTone('#CBD5E1'),
    },
    cardShadow: undefined,
  };
}

/** The themes of content that is drawn on a hero gradient. */
export const lightHeroTheme = createHeroTheme(lightTheme, '#FFFFFFF2');
export const darkHeroTheme = createHeroTheme(darkTheme, '#FFFFFFCC');
