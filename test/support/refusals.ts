import {problemOf, type Problem} from '../../src/domain/errors';

/** Why the call was refused, or null if it was not. Any other failure is passed on. */
export function refusalOf(call: Promise<unknown>): Promise<Problem | null> {
  return call.then(
    () => null,
    error => problemOf(error) ?? Promise.reject(error),
  );
}

export async function refusalCode(call: Promise<unknown>) {
  return (await refusalOf(call))?.code;
}

/** The same for a pure rule. */
export function problemWith(rule: () => unknown): Problem | null {
  try {
    rule();
    return null;
  } catch (error) {
    if (!problemOf(error)) {
      throw error;
    }
    return problemOf(error);
  }
}
