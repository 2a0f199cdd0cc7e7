import path from 'node:path';
import type {FileChooser, Page} from '@playwright/test';
import {createRandom, type Random} from '../../../dev/demo/random';
import {WINTER_FAIR} from '../../../dev/demo/words';
import {eventRow} from '../support/events';
import {PHOTO} from '../tour/props';
import {auditMoney} from './audit';
import {MOVES, pickMove} from './moves';
import {controlsInReach, isNamed, type Control} from './reach';

const BACKUP = path.join(__dirname, '../../fixtures/backup1.zip');
const STEPS_TO_REPORT = 25;

interface Run {
  seed: string;
  steps: number;
  /** Page and console errors, as they come in. */
  faults: readonly string[];
}

async function answerChooser(chooser: FileChooser, random: Random) {
  const wantsImage =
    (await chooser.element().getAttribute('accept'))?.includes('image') ??
    false;
  const obliges = random.next() < 0.85;
  await chooser.setFiles(wantsImage === obliges ? PHOTO : BACKUP);
}

/** Chromium takes a sideways drag for its own Back, which would leave the app for the blank page before it. */
async function forgetHistory(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.resetNavigationHistory');
  await devtools.detach();
}

/** Prefers what it has touched least, and is slow to go back, so that it gets deep into the app. */
function createPicker(random: Random) {
  const touches = new Map<string, number>();
  const kindOf = (control: Control) => control.name.split(/[,、]/)[0]!;
  const weightOf = (control: Control) =>
    (isNamed(control, words => words.common.back) ? 0.5 : 1) /
    Math.sqrt(1 + (touches.get(kindOf(control)) ?? 0));
  return (controls: Control[]) => {
    const draws = controls.map(
      control => random.next() ** (1 / weightOf(control)),
    );
    const control = controls[draws.indexOf(Math.max(...draws))]!;
    touches.set(kindOf(control), (touches.get(kindOf(control)) ?? 0) + 1);
    return control;
  };
}

/**
 * Works the demo booth at random, then audits it. Resolves with what was done, by label.
 * It never waits for the app, so a seed repeats its choices but not always its path: a failure lists its last steps.
 */
export async function runMonkey(page: Page, {seed, steps, faults}: Run) {
  const random = createRandom(seed);
  const pickControl = createPicker(random);
  const fileRandom = createRandom(`${seed} files`);
  const figures: Record<string, number> = {};
  const trail: string[] = [];
  const failOnFaults = () => {
    if (faults.length > 0) {
      throw new Error(faults.join('\n'));
    }
  };

  // A reload may take the chooser away before it is answered.
  page.on('filechooser', chooser =>
    answerChooser(chooser, fileRandom).catch(() => {}),
  );
  await page.context().grantPermissions(['camera']);
  await page.goto('/?demo');
  await forgetHistory(page);
  await eventRow(page, WINTER_FAIR.name.en).tap();
  try {
    for (let step = 1; step <= steps; step++) {
      const control = pickControl(await controlsInReach(page));
      const move = pickMove(random, control);
      trail.push(`${step} ${move}: ${control.name.slice(0, 60)}`);
      figures[move] = (figures[move] ?? 0) + 1;
      await MOVES[move]({page, random, control});
      failOnFaults();
    }
    figures['events whose money added up'] = await auditMoney(page);
    failOnFaults();
  } catch (cause) {
    const lastSteps = trail.slice(-STEPS_TO_REPORT).join('\n');
    throw new Error(
      `The monkey with seed ${seed} failed after:\n${lastSteps}`,
      {cause},
    );
  }
  return figures;
}
