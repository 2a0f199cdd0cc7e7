import path from 'node:path';

export function fromRoot(...segments: string[]): string {
  return path.join(import.meta.dirname, '../..', ...segments);
}
