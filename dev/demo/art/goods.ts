import type {GoodsArt} from '../plan';
import type {Brush, Figure} from './brush';
import {cat, cup, letter, sailboat, sparkle, whale} from './figures';

const SHADOW = '#00000020';

function sheet(brush: Brush, width: number, height: number): void {
  brush.box(SHADOW, [1 - width / 2, 1.6 - height / 2, width, height], 2);
  brush.box('#ffffff', [-width / 2, -height / 2, width, height], 2);
}

function stand(brush: Brush): void {
  brush.wash('#ffdbe6', '#f59ab8');
  brush.dot(SHADOW, 51, 87, 29, 6);
  brush.dot('#ffffffbb', 50, 84, 28, 6);
  const plate =
    'M27 82Q20 56 26 40V16Q28 9 36 13L44 18H56L64 13Q72 9 74 16V46Q86 50 84 66Q83 80 72 82Z';
  brush.fill('#ffffff77', plate);
  brush.line('#ffffff', 1, plate);
  brush.place(cat, {x: 50, y: 49, scale: 1.55});
  brush.place(sparkle, {x: 13, y: 28});
  brush.place(sparkle, {x: 87, y: 20, scale: 0.8});
}

function postcard(brush: Brush): void {
  brush.wash('#dff3ff', '#9fd0f0');
  brush.place(
    () => {
      sheet(brush, 72, 50);
      brush.box('#e2533f', [23, -21, 9, 11], 0.5);
      brush.line('#c9d2de', 0.8, 'M-29-18H6M-29-12H0');
    },
    {x: 52, y: 40, degrees: 9},
  );
  brush.place(
    () => {
      sheet(brush, 74, 52);
      brush.box(brush.fade(-23, 8, '#d9598a', '#ffd596'), [-34, -23, 68, 46]);
      brush.dot('#fff6d6', -12, 4, 10);
      brush.box(brush.fade(6, 23, '#f0877a', '#5d3d85'), [-34, 6, 68, 17]);
      brush.place(sailboat, {x: 15, y: 12});
    },
    {x: 48, y: 60, degrees: -7},
  );
}

function badge(brush: Brush): void {
  brush.wash('#fff3c4', '#ffd36b');
  brush.speckle('#ffffff99', 30, 2, [0, 0, 100, 100]);
  brush.dot(SHADOW, 52, 53, 37);
  brush.dot('#ffffff', 50, 50, 37);
  brush.dot(brush.fade(15, 85, '#d4f6fb', '#6fcfe0'), 50, 50, 35);
  brush.place(whale, {x: 47, y: 56});
  brush.line('#3f7fd0', 1.4, 'M38 41V35q0-5-5-4M38 35q0-5 5-4');
  brush.line('#ffffffcc', 2.4, 'M22 38A31 31 0 0 1 42 20');
}

function stickers(brush: Brush): void {
  brush.wash('#d9f5e3', '#8fd6b0');
  brush.place(
    () => {
      sheet(brush, 68, 80);
      brush.place(cat, {x: -16, y: -18, scale: 0.75});
      brush.place(cup, {x: 16, y: -20});
      brush.place(whale, {x: -9, y: 23, scale: 0.75});
      brush.place(letter, {x: 18, y: 2, degrees: 14});
      brush.place(sparkle, {x: 23, y: 27, scale: 1.3});
    },
    {x: 50, y: 50, degrees: 6},
  );
}

function tote(brush: Brush): void {
  brush.wash('#ebe4ff', '#b9a8f0');
  brush.dot(SHADOW, 51, 89, 34, 4);
  brush.place(() => brush.box('#3d348b', [0, 0, 26, 36], 1), {
    x: 22,
    y: 26,
    degrees: -10,
  });
  brush.place(() => brush.box('#5fd0dc', [0, 0, 26, 36], 1), {
    x: 53,
    y: 22,
    degrees: 10,
  });
  brush.line('#d9bd8a', 3, 'M36 42C34 4 66 4 64 42');
  brush.fill('#fff3d6', 'M20 38H80L83 88H17Z');
  brush.dot('#ffd65c', 50, 63, 19);
  brush.place(cat, {x: 50, y: 63, scale: 0.72});
}

function paper(brush: Brush): void {
  brush.wash('#f5e9d8', '#dcc3a0');
  brush.place(() => sheet(brush, 60, 78), {x: 52, y: 50, degrees: 6});
  brush.place(
    () => {
      sheet(brush, 60, 78);
      brush.text('Thank you!', 0, -28, {size: 9, ink: '#e2533f'});
      brush.place(cat, {x: -13, y: -2, scale: 0.7});
      brush.place(cup, {x: 16, y: 26, scale: 0.65});
      brush.line(
        '#b9bfcc',
        1.2,
        'M5-14H23M5-7H23M5 0H23M5 7H17M-23 19H3M-23 25H3M-23 31H-6',
      );
    },
    {x: 48, y: 50, degrees: -4},
  );
}

export const GOODS_PHOTOS: Record<GoodsArt, Figure> = {
  stand,
  postcard,
  badge,
  stickers,
  tote,
  paper,
};
