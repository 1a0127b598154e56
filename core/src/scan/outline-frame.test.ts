import { expect, it } from 'vitest';
import { frameOf } from './outline-frame';

it('measures a sticker lying on its side in a photo that is not square', () => {
  const corners = [
    { x: 0.75, y: 0.25 },
    { x: 0.75, y: 0.75 },
    { x: 0.25, y: 0.75 },
    { x: 0.25, y: 0.25 },
  ];
  expect(frameOf(corners, { width: 800, height: 600 })).toEqual({
    x: 400,
    y: 300,
    width: 300,
    height: 400,
    angle: Math.PI / 2,
  });
});
