import * as v from 'valibot';
import {
  LOCALES,
  REGISTER_MODES,
  type Locale,
  type Settings,
} from '../types/settings';
import type {KeyValueStorage} from './Services';

const KEY = 'settings';

/** Unreadable settings fall back to the defaults, one by one: they must never keep the register shut. */
export async function loadSettings(
  storage: KeyValueStorage,
  deviceLocale: Locale,
): Promise<Settings> {
  const schema = v.object({
    defaultMode: v.fallback(v.picklist(REGISTER_MODES), 'grid'),
    animation: v.fallback(v.boolean(), true),
    locale: v.fallback(v.picklist(LOCALES), deviceLocale),
    hideTotal: v.fallback(v.boolean(), false),
  });
  try {
    return v.parse(schema, JSON.parse((await storage.getItem(KEY)) ?? '{}'));
  } catch {
    return v.getFallbacks(schema);
  }
}

export function saveSettings(
  storage: KeyValueStorage,
  settings: Settings,
): Promise<void> {
  return storage.setItem(KEY, JSON.stringify(settings));
}
