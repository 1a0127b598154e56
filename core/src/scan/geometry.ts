export interface Point {
  x: number;
  y: number;
}

/** Corners clockwise from the top left of whatever the shape holds, however that lies. */
export type Quad = [Point, Point, Point, Point];

/** A turned rectangle. `angle` is in radians, clockwise from the photo's x axis to its own. */
export interface Box extends Point {
  width: number;
  height: number;
  angle: number;
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function boxOf([a, b, c, d]: Quad): Box {
  return {
    x: (a.x + b.x + c.x + d.x) / 4,
    y: (a.y + b.y + c.y + d.y) / 4,
    width: (distance(a, b) + distance(d, c)) / 2,
    height: (distance(a, d) + distance(b, c)) / 2,
    angle: Math.atan2(b.y - a.y + c.y - d.y, b.x - a.x + c.x - d.x),
  };
}

/** The point that lies `along` the box's width and `down` its height from its centre. */
export function pointFrom(box: Box, along: number, down: number): Point {
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  return { x: box.x + along * cos - down * sin, y: box.y + along * sin + down * cos };
}

/** The inverse of `pointFrom`. */
export function offsetFrom(box: Box, point: Point): { along: number; down: number } {
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  const dx = point.x - box.x;
  const dy = point.y - box.y;
  return { along: dx * cos + dy * sin, down: dy * cos - dx * sin };
}

/** A box of another size with the same angle, placed from the first one's centre. */
export function boxFrom(box: Box, along: number, down: number, width: number, height: number): Box {
  return { ...pointFrom(box, along, down), width, height, angle: box.angle };
}

export function cornersOf(box: Box): Quad {
  const x = box.width / 2;
  const y = box.height / 2;
  return [
    pointFrom(box, -x, -y),
    pointFrom(box, x, -y),
    pointFrom(box, x, y),
    pointFrom(box, -x, y),
  ];
}

export function mapQuad([a, b, c, d]: Quad, move: (point: Point) => Point): Quad {
  return [move(a), move(b), move(c), move(d)];
}

export function contains(box: Box, point: Point): boolean {
  const { along, down } = offsetFrom(box, point);
  return Math.abs(along) <= box.width / 2 && Math.abs(down) <= box.height / 2;
}

/** The same rectangle, read from another side: `quarters` right angles clockwise. */
export function turned(box: Box, quarters: number): Box {
  const sides = quarters % 2 === 0 ? {} : { width: box.height, height: box.width };
  return { ...box, ...sides, angle: box.angle + (quarters * Math.PI) / 2 };
}

/** The smallest box at the first one's angle that holds both. */
export function union(first: Box, second: Box): Box {
  const offsets = [...cornersOf(first), ...cornersOf(second)].map((p) => offsetFrom(first, p));
  const alongs = offsets.map((offset) => offset.along);
  const downs = offsets.map((offset) => offset.down);
  const [left, right] = [Math.min(...alongs), Math.max(...alongs)];
  const [top, bottom] = [Math.min(...downs), Math.max(...downs)];
  return boxFrom(first, (left + right) / 2, (top + bottom) / 2, right - left, bottom - top);
}

export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}

/** The middle value, or 0 when there is none. */
export function median(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}
