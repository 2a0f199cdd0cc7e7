import type {Brush, Figure} from './brush';

// Each figure is drawn around the origin, to be placed on covers and goods alike.

export function cat(brush: Brush): void {
  const fur = '#2a2540';
  brush.line(fur, 3.4, 'M7 17Q19 18 16 6');
  brush.fill(fur, 'M-6-2Q-13 10-9 20H9Q13 10 6-2Z');
  brush.fill(fur, 'M-11-9L-10-21L-2-15H2L10-21L11-9Z');
  brush.dot(fur, 0, -7, 11.5, 9.5);
  brush.fill('#f3a6b8', 'M-9-14L-8.6-18L-5.5-15.5ZM9-14L8.6-18L5.5-15.5Z');
  for (const x of [-4.6, 4.6]) {
    brush.dot('#ffe08a', x, -7.5, 2.3, 2.6);
    brush.dot(fur, x, -7.5, 1.1, 2);
  }
  brush.dot('#f3a6b8', 0, -4.2, 0.9, 0.6);
  brush.fill('#fffaf0', 'M-4 4H4L6.5 17Q0 19-6.5 17Z');
  brush.fill('#e2533f', 'M0 3.5L-4.5 1V6ZM0 3.5L4.5 1V6Z');
}

export function whale(brush: Brush): void {
  brush.fill(
    '#3f7fd0',
    'M-24 0C-24-15 0-16 10-5Q17 1 20-7Q14-10 15-15Q20-14 22-11Q25-15 30-14Q29-8 24-6C22 12-24 20-24 0Z',
  );
  brush.fill('#e8f6ff', 'M-23.6 3Q-8 8 10 7.6C-4 13.5-21 13-23.6 3Z');
  brush.fill('#2f64ad', 'M-5 6Q-2 15 5 14Q4 8 1 5Z');
  brush.dot('#14284b', -14, 0, 1.2);
  brush.dot('#f3a6b8', -10.5, 2.6, 1.9, 1.1);
}

export function cup(brush: Brush): void {
  brush.line('#e2533f', 1.8, 'M8-2C15-3 14 5 6 5');
  brush.fill('#e2533f', 'M-9-5H9Q9 9 0 9Q-9 9-9-5Z');
  brush.dot('#5b3524', 0, -5, 9, 2);
  brush.line('#c9b8a6', 1.2, 'M-10 10.5H10M-3-9q-2-2 0-4M3-9q-2-2 0-4');
}

export function letter(brush: Brush): void {
  brush.box('#fff3d6', [-9, -6, 18, 12], 1);
  brush.line('#c9a878', 0.6, 'M-8.5-5.5L0 1.5L8.5-5.5');
  brush.dot('#e2533f', 0, 1.3, 1.7);
}

export function sparkle(brush: Brush): void {
  brush.fill('#ffd65c', 'M0-5Q1-1 5 0Q1 1 0 5Q-1 1-5 0Q-1-1 0-5Z');
}

export function cloud(brush: Brush): void {
  brush.fill(
    '#ffffffd9',
    'M-12 4a4 4 0 0 1 1-8a7 7 0 0 1 13-2a5 5 0 0 1 8 3a3.5 3.5 0 0 1 1 7Z',
  );
}

export function sailboat(brush: Brush): void {
  brush.fill('#40264f', 'M-10 0H11L7 4H-7Z');
  brush.fill('#fff6e8', 'M0-1V-22Q8-12 10-1ZM-1.5-1V-17L-9-1Z');
}

export function pine(colour: string): Figure {
  return brush =>
    brush.fill(
      colour,
      'M0-30L6-19H3L9-10H5L11-2H1.3V3H-1.3V-2H-11L-5-10H-9L-3-19H-6Z',
    );
}
