import {problemOf, type Problem} from '../../domain/errors';

export type Held = Extract<Problem, {code: 'heldByReservations'}>;

/** Waits for a write that may lower stock. Null if it went through; any other failure is passed on. */
export async function heldBack(write: Promise<void>): Promise<Held | null> {
  try {
    await write;
    return null;
  } catch (error) {
    const problem = problemOf(error);
    if (problem?.code !== 'heldByReservations') {
      throw error;
    }
    return problem;
  }
}
