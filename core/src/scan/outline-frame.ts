import type { Size } from '../photos/photo';
import type { Outline } from './reading';

/** The turned rectangle nearest to an outline, in the photo's pixels. */
export interface Frame extends Size {
  x: number;
  y: number;
  /** How far the sticker lies from upright, clockwise, in radians. */
  angle: number;
}

/** `x` and `y` are the centre. */
export function frameOf([topLeft, topRight, bottomRight, bottomLeft]: Outline, photo: Size): Frame {
  const across = {
    x: ((topRight.x - topLeft.x + bottomRight.x - bottomLeft.x) * photo.width) / 2,
    y: ((topRight.y - topLeft.y + bottomRight.y - bottomLeft.y) * photo.height) / 2,
  };
  const down = {
    x: ((bottomLeft.x - topLeft.x + bottomRight.x - topRight.x) * photo.width) / 2,
    y: ((bottomLeft.y - topLeft.y + bottomRight.y - topRight.y) * photo.height) / 2,
  };
  return {
    x: ((topLeft.x + topRight.x + bottomRight.x + bottomLeft.x) * photo.width) / 4,
    y: ((topLeft.y + topRight.y + bottomRight.y + bottomLeft.y) * photo.height) / 4,
    width: Math.max(1, Math.hypot(across.x, across.y)),
    height: Math.max(1, Math.hypot(down.x, down.y)),
    angle: Math.atan2(across.y, across.x),
  };
}
