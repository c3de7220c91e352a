import sharp from 'sharp';
import { seededRandom } from '../random';

const random = seededRandom(3);
const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
const box = (x: number, y: number, width: number, height: number, fill: string) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;
const line = (path: string, stroke: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;

const SKY = `<linearGradient id="sky" x2="0" y2="1">
  <stop stop-color="#6FA8DC"/><stop offset="0.7" stop-color="#F3E6CF"/></linearGradient>
  ${box(0, 0, 1200, 900, 'url(#sky)')}`;

const water = (top: number) =>
  box(0, top, 1200, 900, '#27586F') +
  repeat(70, () =>
    line(`M${random.below(1200)} ${random.between(top + 8, 900)}q30 -7 70 0`, '#6FA3B780', 3),
  );

const crane = (x: number) =>
  line(`M${x} 640V250h130V640M${x} 480h130L${x} 250M${x - 90} 250h430`, '#C8452D', 16) +
  line(`M${x - 90} 250L${x + 65} 110L${x + 340} 250M${x + 65} 110V250m170 0v90`, '#7E2A1B', 5);

const CARGO_COLOURS = ['#B5432E', '#1F5F9E', '#D9A12B', '#3E7D58', '#D8DCE0'];

const SCENES = {
  alongside: [
    SKY + crane(200) + crane(640) + water(640),
    repeat(9, bay =>
      repeat(2 + random.below(3), tier =>
        box(290 + bay * 82, 524 - tier * 38, 78, 35, random.pick(CARGO_COLOURS)),
      ),
    ),
    box(150, 370, 110, 190, '#F4F4F0') +
      repeat(4, deck => box(162, 386 + deck * 40, 86, 12, '#2B3A48')),
    shape('M90 560H1040l110 -30l-80 170H130Z', '#1B2B3D') +
      shape('M124 678H1080l-12 26H131Z', '#8E2F25'),
  ],
  draughtMarks: [
    box(0, 0, 1200, 330, '#1B2B3D') + box(0, 330, 1200, 570, '#8E2F25'),
    repeat(40, () => box(random.below(1200), random.below(600), 5, random.below(160), '#5A2A1255')),
    repeat(12, mark => box(380, 60 + mark * 56, mark % 5 === 1 ? 130 : 60, 22, '#F4F4F0')),
    line('M720 250a70 70 0 1 0 140 0a70 70 0 1 0 -140 0M690 250h200', '#F4F4F0', 14),
    water(660),
  ],
  hold: [
    box(0, 0, 1200, 900, '#6E3526') + box(300, 200, 600, 440, '#94503A'),
    repeat(10, rib => box(315 + rib * 60, 200, 28, 440, '#7D402E')),
    repeat(6, rib => line(`M${rib * 55} 0V900M${1200 - rib * 55} 0V900`, '#57291D', 12)),
    shape('M0 900L300 640H900L1200 900Z', '#8A7F76') +
      shape('M130 0L300 200H900L1070 0Z', '#BBD8F0'),
    shape('M330 860L450 680H800L930 860Z', '#FFF6DD55'),
    line(
      `M585 200V640M615 200V640${repeat(21, rung => `M585 ${215 + rung * 20}h30`)}`,
      '#E8C547',
      4,
    ),
  ],
  mooring: [
    SKY + water(430) + shape('M520 0H1200V620H800Q600 380 520 0Z', '#1B2B3D'),
    shape('M0 560L1200 720V900H0Z', '#9A9892') + line('M0 575L1200 735', '#E8C547', 18),
    shape('M300 830l25 -140h-40q-10 -55 50 -55h70q60 0 50 55h-40l25 140Z', '#22262B'),
    line(
      'M320 745q50 25 105 0Q680 480 780 130M318 775q52 25 110 0Q820 540 1010 130',
      '#E3D5AE',
      15,
    ),
  ],
};
export type Scene = keyof typeof SCENES;

export function drawScene(scene: Scene): Promise<Buffer> {
  const size = 'width="1200" height="900"';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${SCENES[scene].join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** A one-page PDF of plain lines, which must hold no brackets. */
export function drawPdf(lines: string[]): Buffer {
  const text = `BT /F 13 Tf 22 TL 60 790 Td ${lines.map(words => `(${words}) '`).join(' ')} ET`;
  const font = '<< /Font << /F << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >>';
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources ${font} >>`,
    `<< /Length ${text.length} >>\nstream\n${text}\nendstream`,
  ];
  let body = '%PDF-1.4\n';
  let index = 'xref\n0 5\n0000000000 65535 f \n';
  objects.forEach((object, at) => {
    index += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${at + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size 5 /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + index + trailer);
}
