import type {Locale} from '../../../src/types/settings';

const WINDOWS = ['320x568', '390x844', '844x390', '820x1180', '1180x820'];
const SCHEMES = ['light', 'dark'] as const;
const LOCALES: Record<Locale, string> = {ja: 'ja-JP', en: 'en-US'};

/** Browser options for each way to see the app, by a name such as `320x568-dark-ja`. */
export const VIEWS = Object.fromEntries(
  WINDOWS.flatMap(size => {
    const [width = 0, height = 0] = size.split('x').map(Number);
    return SCHEMES.flatMap(colorScheme =>
      Object.entries(LOCALES).map(([language, locale]) => [
        `${size}-${colorScheme}-${language}`,
        {viewport: {width, height}, hasTouch: true, colorScheme, locale},
      ]),
    );
  }),
);
