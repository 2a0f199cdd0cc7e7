import type {CoverArt} from '../plan';
import type {Brush, Figure} from './brush';
import {
  cat,
  cloud,
  cup,
  letter,
  pine,
  sailboat,
  sparkle,
  whale,
} from './figures';

function cafe(brush: Brush): void {
  brush.wash('#10174a', '#3d348b', '#c06fa8');
  brush.speckle('#fff8dc', 110, 0.5, [0, 0, 100, 90]);
  brush.line(
    brush.fade(4, 20, '#ffe08a00', '#ffe08a'),
    0.6,
    'M52 4L30 18M92 6L74 17',
  );
  brush.place(sparkle, {x: 30, y: 18, scale: 0.6});
  brush.place(sparkle, {x: 74, y: 17, scale: 0.4});
  brush.glow('#ffe08a', 68, 59, 28);
  brush.dot('#ffeeb3', 68, 59, 14);
  brush.fill('#2b2769', 'M0 141V78H8V70L13 63L18 70V88H82V80H90V73H100V141Z');
  brush.speckle('#ffd98a', 30, 0.7, [0, 84, 100, 36]);
  brush.glow('#ffc46b', 50, 108, 52);
  brush.box('#6b4157', [20, 84, 60, 40]);
  brush.fill('#1d1a4a', 'M14 86L25 72H75L86 86Z');
  brush.box('#ffdf94', [25, 96, 31, 20], 1);
  brush.box('#ffc46b', [62, 96, 13, 28], 1);
  brush.dot('#6b4157', 64.5, 111, 0.8);
  for (let stripe = 0; stripe < 8; stripe++) {
    brush.fill(
      stripe % 2 ? '#fff3d6' : '#e2533f',
      `M${18 + stripe * 8} 88h8v6a4 4 0 0 1-8 0Z`,
    );
  }
  brush.place(cup, {x: 40, y: 109, scale: 0.58});
  brush.place(cat, {x: 67, y: 62, scale: 0.5});
  brush.box('#191540', [0, 124, 100, 18]);
  brush.fill(
    brush.fade(124, 141, '#ffc46b77', '#ffc46b00'),
    'M25 124H75L92 141H8Z',
  );
}

function lighthouse(brush: Brush): void {
  brush.wash('#8fd3f4', '#fdf6df', '#fdf6df');
  brush.place(cloud, {x: 18, y: 14});
  brush.place(cloud, {x: 28, y: 66, scale: 1.2});
  brush.fill('#ffe07a77', 'M74 50L0 42V62Z');
  brush.fill('#ffffff', 'M70 54H78L81 82H67Z');
  brush.fill(
    '#e2533f',
    'M69.4 60H78.6L79.3 66H68.7ZM68.1 72H79.9L80.5 77H67.5ZM69 47L74 42L79 47Z',
  );
  brush.box('#ffd65c', [71, 47, 6, 6]);
  brush.box('#14284b', [68, 53, 12, 1.4], 0.7);
  brush.fill('#3f6b63', 'M54 90Q60 80 74 81Q90 80 96 90Z');
  brush.fill(
    brush.fade(86, 141, '#5fd0dc', '#123a7a'),
    'M0 88q6-4 12.5 0t12.5 0t12.5 0t12.5 0t12.5 0t12.5 0t12.5 0t12.5 0V142H0Z',
  );
  brush.fill('#ffffff18', 'M20 90L4 142H22L30 90ZM48 90L44 142H64L56 90Z');
  brush.speckle('#ffffff66', 36, 1.1, [0, 92, 100, 48]);
  brush.place(whale, {x: 44, y: 110, scale: 1.25, degrees: 6});
}

function harbour(brush: Brush): void {
  brush.wash('#b8467c', '#ff9a6b', '#ffe2a0', '#ffe2a0');
  brush.glow('#fff6d6', 40, 82, 44);
  brush.dot('#fff6d6', 40, 82, 16);
  brush.line('#ffffff55', 2.4, 'M4 54H28M14 59H40M66 64H96M58 14H84');
  brush.fill(
    '#96507f',
    'M56 90Q70 74 82 82Q92 72 100 76V90ZM0 90V83Q10 81 18 90Z',
  );
  brush.box(brush.fade(89, 141, '#f0877a', '#4c3378'), [0, 89, 100, 53]);
  brush.line(
    '#ffefc2bb',
    1.1,
    'M24 92H56M28 96H50M32 100H54M30 105H44M37 110H49M35 116H42M39 123H44',
  );
  brush.line('#5a2c5c', 0.7, 'M66 50q3-3 5 0q2-3 5 0M78 56q2-2 4 0q2-2 4 0');
  brush.place(sailboat, {x: 70, y: 110, scale: 1.3});
  brush.place(sailboat, {x: 14, y: 97, scale: 0.5});
}

function forest(brush: Brush): void {
  brush.wash('#17665c', '#8fd0a4', '#f0f3c0');
  for (let tree = 0; tree < 7; tree++) {
    brush.place(pine('#57a889'), {
      x: tree * 17,
      y: 98 + (tree % 2) * 7,
      scale: 1.7,
    });
  }
  brush.fill('#2f8562', 'M0 106Q50 92 100 106V142H0Z');
  brush.fill('#e8d9a0', 'M62 100Q84 116 48 142H88Q96 112 68 100Z');
  brush.place(pine('#124c45'), {x: 4, y: 126, scale: 2.6});
  brush.place(pine('#124c45'), {x: 100, y: 122, scale: 2.3});
  brush.dot('#124c4566', 44, 122, 15, 3);
  brush.box('#e2533f', [34, 84, 20, 38], 2);
  brush.fill('#c23d2d', 'M31 87Q31 76 44 76Q57 76 57 87Z');
  brush.box('#4a1712', [38, 92, 12, 2.6], 1.3);
  brush.text('〒', 44, 106, {size: 11, ink: '#fff3d6'});
  brush.place(letter, {x: 64, y: 70, scale: 0.9, degrees: 18});
  brush.place(letter, {x: 42, y: 56, scale: 0.65, degrees: -20});
  brush.speckle('#fff7b0', 44, 0.8, [0, 46, 100, 92]);
}

function hills(brush: Brush): void {
  brush.wash('#fff4d8', '#ffd98a', '#ffd98a');
  brush.dot('#f0833c', 76, 66, 11);
  brush.place(cloud, {x: 24, y: 54});
  brush.fill('#d9a441', 'M0 80Q26 58 56 76T100 72V142H0Z');
  brush.box('#fffaf0', [22, 65, 11, 8]);
  brush.fill('#b8432f', 'M20 66L27.5 59L35 66ZM26 68h3v5h-3Z');
  brush.fill('#a5a548', 'M0 98Q50 74 100 92V142H0Z');
  brush.fill('#6e8b3d', 'M0 110Q40 104 100 120V142H0Z');
  brush.fill(
    '#fff4d8',
    'M27 73C80 84 14 94 36 108Q56 120 26 142H68Q80 118 50 105C28 95 88 83 29 73Z',
  );
  brush.place(pine('#4a6634'), {x: 82, y: 100, scale: 0.8});
  brush.place(pine('#4a6634'), {x: 12, y: 108});
  brush.speckle('#fff4d8', 40, 0.8, [0, 116, 100, 25]);
  brush.place(cat, {x: 54, y: 109, scale: 0.55});
}

function train(brush: Brush): void {
  brush.wash('#0d2440', '#2d6a8f', '#bfe3ee');
  brush.fill(
    brush.fade(36, 70, '#7dffd000', '#7dffd066'),
    'M0 40Q30 54 56 40T100 38V58Q78 46 56 62T0 62Z',
  );
  brush.fill('#d5e9f5', 'M0 92L24 62L42 82L66 56L100 94V142H0Z');
  brush.fill('#98bdd9', 'M24 62L42 82L28 104ZM66 56L100 94V112L72 98Z');
  for (let arch = 0; arch < 5; arch++) {
    brush.fill(
      '#27446b',
      `M${arch * 20} 104h20.2v38h-3v-24a7 7 0 0 0-14 0v24h-3.2Z`,
    );
  }
  brush.glow('#ffe08a', 82, 98, 16);
  for (let car = 0; car < 3; car++) {
    brush.box('#b8322f', [2 + car * 26, 92, 25, 11.5], 2);
    for (let pane = 0; pane < 4; pane++) {
      brush.box('#ffe9a8', [4.5 + car * 26 + pane * 5.4, 94.5, 3.8, 4], 0.6);
    }
  }
  brush.fill('#f4fbff', 'M0 130Q30 122 56 132T100 128V142H0Z');
  brush.speckle('#ffffffcc', 150, 0.75, [0, 0, 100, 141]);
}

export const COVERS: Record<CoverArt, {scene: Figure; titleInk: string}> = {
  cafe: {scene: cafe, titleInk: '#fff3d6'},
  lighthouse: {scene: lighthouse, titleInk: '#14407a'},
  harbour: {scene: harbour, titleInk: '#ffffff'},
  forest: {scene: forest, titleInk: '#ffffff'},
  hills: {scene: hills, titleInk: '#6b3a1e'},
  train: {scene: train, titleInk: '#ffffff'},
};
