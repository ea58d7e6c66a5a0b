import type { CDPSession, Page } from '@playwright/test';

const PHONES = {
  320: { height: 568, insets: { top: 20, bottom: 0 } },
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  430: { height: 932, insets: { top: 59, bottom: 34 } },
};

export interface Variant {
  theme: 'light' | 'dark';
  width: keyof typeof PHONES;
}

export const FONT_SCALE_PERCENT = Number(process.env.FONT_SCALE ?? 100);

export const DEFAULT_VARIANT: Variant = { theme: 'light', width: 390 };

function readChoices<Choice extends string | number>(
  variable: string,
  validChoices: Choice[],
  defaultChoices = validChoices,
): Choice[] {
  const values = process.env[variable]?.split(',');
  return (
    values?.map(value => {
      const choice = validChoices.find(valid => String(valid) === value);
      if (!choice) {
        throw new Error(`${variable} has "${value}"; expected ${validChoices}`);
      }
      return choice;
    }) ?? defaultChoices
  );
}

export const VARIANTS: Variant[] = readChoices(
  'WIDTHS',
  [320, 390, 430],
  [390, 320],
).flatMap(width =>
  readChoices('THEMES', ['light', 'dark']).map(theme => ({ theme, width })),
);

/** Emulates the variant's screen, safe areas, colour scheme and font scale. */
export async function applyVariant(
  page: Page,
  session: CDPSession,
  { theme, width }: Variant,
): Promise<void> {
  const { height, insets } = PHONES[width];
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme: theme });
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.evaluate(percent => {
    document.documentElement.style.setProperty(
      'text-size-adjust',
      `${percent}%`,
    );
  }, FONT_SCALE_PERCENT);
}
