/** Draws the app's icons and splash mark. Run it after changing the drawing, and commit the files. */
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { PALETTES } from '../app/src/ui/palette';

const { band, gold, white } = PALETTES.light;

/** Everything is drawn in a square of 1000 units around the origin. */
function svg(...shapes: string[]): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-500 -500 1000 1000">${shapes.join('')}</svg>`,
  );
}

function pentagon(radius: number): string {
  const corners = [0, 1, 2, 3, 4].map((corner) => {
    const angle = (corner * 2 * Math.PI) / 5;
    return `${radius * Math.sin(angle)},${-radius * Math.cos(angle)}`;
  });
  return `<polygon points="${corners.join(' ')}"/>`;
}

function ball(leather: string, ink: string): string {
  const panels = [0, 72, 144, 216, 288].map(
    (turn) =>
      `<g transform="rotate(${turn})"><path d="M0-50V-110"/><g transform="translate(0 -158) rotate(180)">${pentagon(52)}</g></g>`,
  );
  return `<clipPath id="ball"><circle r="148"/></clipPath><circle r="148" fill="${leather}"/>
    <g fill="${ink}" stroke="${ink}" stroke-width="13" stroke-linejoin="round">
      <g clip-path="url(#ball)">${pentagon(52)}${panels.join('')}</g><circle r="148" fill="none"/>
    </g>`;
}

const TILE = 'x="-230" y="-290" width="460" height="580" rx="46"';
const FRONT = 'translate(38 12) rotate(8)';
const BEHIND = 'translate(-62 -12) rotate(-11)';

/** A foil with a ball on it, and a spare behind. */
function mark(scale: number): string {
  return `<g transform="scale(${scale})"><rect ${TILE} transform="${BEHIND}" fill="${white}"/>
    <g transform="${FRONT}"><rect ${TILE} fill="${gold}" stroke="${band}" stroke-width="14"/>
      <rect x="-196" y="-256" width="392" height="512" rx="22" fill="none" stroke="${band}" stroke-opacity=".35" stroke-width="8"/>
      ${ball(white, band)}</g></g>`;
}

/** Android tints these itself, and reads only their transparency. */
function silhouette(scale: number): string {
  return `<mask id="cut"><g transform="scale(${scale})"><rect ${TILE} transform="${BEHIND}" fill="#fff"/>
    <g transform="${FRONT}"><rect ${TILE} fill="#fff" stroke="#000" stroke-width="24"/>${ball('#fff', '#000')}</g></g></mask>
    <rect x="-500" y="-500" width="1000" height="1000" fill="#fff" mask="url(#cut)"/>`;
}

const PITCH = `<rect x="-500" y="-500" width="1000" height="1000" fill="${band}"/>
  <path d="M-300-500h200v1000h-200zM100-500h200v1000h-200z" fill="${white}" opacity=".06"/>`;

/** The smaller scales keep the mark inside the circle that a launcher may cut it to. */
const PICTURES = [
  { file: 'assets/icon.png', size: 1024, drawing: svg(PITCH, mark(1.05)) },
  { file: 'assets/mark.png', size: 1024, drawing: svg(mark(0.7)) },
  { file: 'assets/silhouette.png', size: 1024, drawing: svg(silhouette(0.7)) },
  { file: 'assets/notification.png', size: 96, drawing: svg(silhouette(1.4)) },
  { file: 'public/icons/192.png', size: 192, drawing: svg(PITCH, mark(1.05)) },
  { file: 'public/icons/512.png', size: 512, drawing: svg(PITCH, mark(0.92)) },
  { file: 'public/icons/mark.png', size: 192, drawing: svg(mark(1.4)) },
];

for (const { file, size, drawing } of PICTURES) {
  const path = fileURLToPath(new URL(`../app/${file}`, import.meta.url));
  await mkdir(dirname(path), { recursive: true });
  await sharp(drawing, { density: 144 }).resize(size).png({ palette: true }).toFile(path);
}
