import {createRandom} from '../random';

type Ink = string | CanvasGradient;
type Box = readonly [x: number, y: number, width: number, height: number];

interface Placement {
  x: number;
  y: number;
  scale?: number;
  degrees?: number;
}

interface Lettering {
  size: number;
  ink: Ink;
  align?: CanvasTextAlign;
  /** Longer text is set smaller. */
  maxWidth?: number;
}

const fontOf = (size: number): string => `${size}px NotoSansJP-Bold`;

export async function loadLettering(): Promise<void> {
  await document.fonts.load(fontOf(16));
}

/** Draws on a sheet that is 100 units wide, whatever its size in pixels. */
export class Brush {
  readonly canvas: OffscreenCanvas;
  readonly height: number;
  private readonly context: OffscreenCanvasRenderingContext2D;
  private readonly random = createRandom('brush');

  constructor(pixelWidth: number, pixelHeight: number) {
    this.canvas = new OffscreenCanvas(pixelWidth, pixelHeight);
    this.height = (100 * pixelHeight) / pixelWidth;
    this.context = this.canvas.getContext('2d', {willReadFrequently: true})!;
    this.context.scale(pixelWidth / 100, pixelWidth / 100);
    this.context.lineCap = 'round';
    this.context.lineJoin = 'round';
    this.context.textBaseline = 'middle';
    this.context.textRendering = 'geometricPrecision';
    this.context.imageSmoothingQuality = 'high';
  }

  fade(top: number, bottom: number, ...colours: string[]): CanvasGradient {
    const gradient = this.context.createLinearGradient(0, top, 0, bottom);
    colours.forEach((colour, index) =>
      gradient.addColorStop(index / (colours.length - 1), colour),
    );
    return gradient;
  }

  wash(...colours: string[]): void {
    this.box(this.fade(0, this.height, ...colours), [0, 0, 100, this.height]);
  }

  /** `outline` is SVG path data. */
  fill(ink: Ink, outline: string | Path2D): void {
    this.context.fillStyle = ink;
    this.context.fill(new Path2D(outline));
  }

  line(ink: Ink, width: number, outline: string): void {
    this.context.strokeStyle = ink;
    this.context.lineWidth = width;
    this.context.stroke(new Path2D(outline));
  }

  box(ink: Ink, box: Box, radius = 0): void {
    const outline = new Path2D();
    outline.roundRect(...box, radius);
    this.fill(ink, outline);
  }

  dot(ink: Ink, x: number, y: number, across: number, down = across): void {
    const outline = new Path2D();
    outline.ellipse(x, y, across, down, 0, 0, 2 * Math.PI);
    this.fill(ink, outline);
  }

  /** `colour` has six hex digits. */
  glow(colour: string, x: number, y: number, radius: number): void {
    const halo = this.context.createRadialGradient(x, y, 0, x, y, radius);
    halo.addColorStop(0, `${colour}aa`);
    halo.addColorStop(1, `${colour}00`);
    this.dot(halo, x, y, radius);
  }

  speckle(
    ink: Ink,
    count: number,
    radius: number,
    [x, y, width, height]: Box,
  ): void {
    const {between} = this.random;
    for (let drawn = 0; drawn < count; drawn++) {
      this.dot(
        ink,
        between(x, x + width),
        between(y, y + height),
        between(radius / 3, radius),
      );
    }
  }

  text(
    words: string,
    x: number,
    y: number,
    {size, ink, align = 'center', maxWidth = 86}: Lettering,
  ): void {
    this.context.font = fontOf(size);
    const fit = Math.min(1, maxWidth / this.context.measureText(words).width);
    this.context.font = fontOf(size * fit);
    this.context.fillStyle = ink;
    this.context.textAlign = align;
    this.context.fillText(words, x, y);
  }

  picture(source: OffscreenCanvas, box: Box): void {
    this.context.drawImage(source, ...box);
  }

  shiftHue(degrees: number): void {
    this.context.filter = `hue-rotate(${degrees}deg)`;
    this.picture(this.canvas, [0, 0, 100, this.height]);
    this.context.filter = 'none';
  }

  place(figure: Figure, {x, y, scale = 1, degrees = 0}: Placement): void {
    this.context.save();
    this.context.translate(x, y);
    this.context.rotate((degrees * Math.PI) / 180);
    this.context.scale(scale, scale);
    figure(this);
    this.context.restore();
  }
}

export type Figure = (brush: Brush) => void;
