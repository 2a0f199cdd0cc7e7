export const REGISTER_MODES = ['menu', 'grid', 'list'] as const;
export type RegisterMode = (typeof REGISTER_MODES)[number];

export const LOCALES = ['ja', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

export interface Settings {
  defaultMode: RegisterMode;
  animation: boolean;
  locale: Locale;
  /** Keeps today's total out of customers' sight. */
  hideTotal: boolean;
}
