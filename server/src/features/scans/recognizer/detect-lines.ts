import {
  boxFrom,
  cornersOf,
  mapQuad,
  pointFrom,
  offsetFrom,
  turned,
  type Box,
  type Point,
} from '@sticker-trade/core/scan/geometry';
import type { Models } from './models';
import { resize, warp, type Pixels } from '../../../platform/pixels';
import { levelsOf, planesOf } from './levels';

/** The detector's sides must be multiples of this. */
const TILE = 32;
/** Its memory grows with the picture, by about 250 bytes a pixel. */
const MOST_PIXELS = 2_400_000;
/** The range of levels that it was trained on. */
const GAIN = 2.2;
const IN_TEXT = 0.25;
const LEAST_SCORE = 0.45;
/** The detector marks a line's shrunken core. This grows it back, as in its training. */
const REGROWTH = 1.6;

/** Takes the pixels joined to `start` out of the map, and gives them with their mean score. */
function takeBlob(
  map: Float32Array,
  width: number,
  start: number,
): { points: Point[]; score: number } {
  const points: Point[] = [];
  const open = [start];
  let sum = 0;
  for (let at = open.pop(); at !== undefined; at = open.pop()) {
    const chance = map[at] ?? 0;
    if (chance < IN_TEXT) continue;
    map[at] = 0;
    sum += chance;
    const x = at % width;
    points.push({ x: x + 0.5, y: (at - x) / width + 0.5 });
    open.push(at - width, at + width);
    if (x > 0) open.push(at - 1);
    if (x < width - 1) open.push(at + 1);
  }
  return { points, score: sum / points.length };
}

/** The rectangle around points, along their main axis. */
function enclose(points: Point[], pixelSize: number): Box {
  const mean = (value: (point: Point) => number): number =>
    points.reduce((sum, point) => sum + value(point), 0) / points.length;
  const [x, y] = [mean((p) => p.x), mean((p) => p.y)];
  const skew = mean((p) => (p.x - x) * (p.y - y));
  const angle =
    Math.atan2(
      2 * skew,
      mean((p) => (p.x - x) ** 2 - (p.y - y) ** 2),
    ) / 2;
  const axis = { x, y, angle, width: 0, height: 0 };
  let [left, right, top, bottom] = [0, 0, 0, 0];
  for (const point of points) {
    const { along, down } = offsetFrom(axis, point);
    [left, right] = [Math.min(left, along), Math.max(right, along)];
    [top, bottom] = [Math.min(top, down), Math.max(bottom, down)];
  }
  const width = right - left + pixelSize;
  // The area gives a truer thickness than the extremes, which one bump can set.
  const height = Math.min(bottom - top + pixelSize, (1.1 * points.length * pixelSize ** 2) / width);
  const margin = (REGROWTH * width * height) / (width + height);
  const box = boxFrom(axis, (left + right) / 2, 0, width + margin, height + margin);
  return box.width < box.height ? turned(box, 1) : box;
}

/** The upright view of a photo turned by `angle`, in the photo's own pixels. */
function frameOf({ width, height }: Pixels, angle: number): Box {
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const [x, y] = [width / 2, height / 2];
  return { x, y, angle, width: width * cos + height * sin, height: width * sin + height * cos };
}

/**
 * Boxes around the lines of a photo, seen at `scale` with print that runs at `angle` made level.
 * Which way each box reads is not yet known.
 */
export async function detectLines(
  models: Models,
  photo: Pixels,
  scale: number,
  angle: number,
): Promise<Box[]> {
  const frame = frameOf(photo, angle);
  const zoom = Math.min(scale, Math.sqrt(MOST_PIXELS / (frame.width * frame.height)));
  const tiled = (side: number): number => TILE * Math.max(1, Math.round((side * zoom) / TILE));
  const [width, height] = [tiled(frame.width), tiled(frame.height)];
  const resized = await resize(photo, tiled(photo.width), tiled(photo.height));
  const corners = mapQuad(cornersOf(frame), ({ x, y }) => ({
    x: (x * resized.width) / photo.width,
    y: (y * resized.height) / photo.height,
  }));
  const view = angle === 0 ? resized : warp(resized, corners, width, height);
  const { dark, light } = levelsOf(view);
  const map = await models.detect(planesOf(view, dark, light, GAIN), width, height);

  const toPhoto = ({ x, y }: Point): Point =>
    pointFrom(frame, (x / width - 0.5) * frame.width, (y / height - 0.5) * frame.height);
  const pixelSize = Math.sqrt((frame.width * frame.height) / (width * height));
  const boxes: Box[] = [];
  for (let at = 0; at < map.length; at++) {
    if ((map[at] ?? 0) < IN_TEXT) continue;
    const { points, score } = takeBlob(map, width, at);
    if (score >= LEAST_SCORE && points.length >= 16)
      boxes.push(enclose(points.map(toPhoto), pixelSize));
  }
  return boxes;
}
