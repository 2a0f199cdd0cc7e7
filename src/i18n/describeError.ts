import type {TFunction} from 'i18next';
import {problemOf, StorageFull, type Problem} from '../domain/errors';
import {formatCount, MEGABYTE} from '../utils/numbers';
import {shortName} from '../utils/names';

export function describeProblem(t: TFunction, problem: Problem): string {
  const name = 'name' in problem ? shortName(problem.name) : '';
  if (problem.code === 'onlyLeft') {
    const {count, reserved} = problem;
    const message = t(count > 0 ? 'problems.onlyLeft' : 'problems.noneLeft', {
      name,
      count,
    });
    return reserved > 0
      ? t('problems.restReserved', {message, count: reserved})
      : message;
  }
  if (problem.code === 'backupBreaksRule') {
    const rule = describeProblem(t, problem.rule);
    return t('problems.backupBreaksRule', {name, rule});
  }
  if (problem.code === 'fileTooLarge') {
    return t('problems.fileTooLarge', {
      max: formatCount(Math.round(problem.maxBytes / MEGABYTE)),
    });
  }
  const max = 'max' in problem ? formatCount(problem.max) : '';
  const count = 'count' in problem ? problem.count : 0;
  return t(`problems.${problem.code}`, {name, max, count});
}

export function describeError(t: TFunction, error: unknown): string {
  const problem = problemOf(error);
  if (problem) {
    return describeProblem(t, problem);
  }
  if (error instanceof StorageFull) {
    return t('problems.storageFull');
  }
  return t('problems.unexpected', {
    detail: error instanceof Error ? error.message : String(error),
  });
}
