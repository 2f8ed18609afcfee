import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {Resvg} from '@resvg/resvg-js';

const BRAND_DIRECTORY = 'assets/brand';

const DEFINITIONS = `<defs>
  <linearGradient id="background" x1="0" y1="0" x2="0" y2="1">
    <stop offset="0" stop-color="#1e1b4b"/>
    <stop offset=".55" stop-color="#3730a3"/>
    <stop offset="1" stop-color="#6d28d9"/>
  </linearGradient>
  <filter id="monochrome">
    <feFlood flood-color="#fff"/>
    <feComposite operator="in" in2="SourceAlpha"/>
  </filter>
</defs>`;

const BACKGROUND = '<rect width="100" height="100" fill="url(#background)"/>';

// Android launchers show only the central 66 of an adaptive icon's 108 dp.
const ADAPTIVE_MARK_PERCENT = 52;

const markSvg = readFileSync(path.join(BRAND_DIRECTORY, 'mark.svg'), 'utf8');

/** Centers the mark at `sizePercent` of the canvas width. */
function drawMark(sizePercent: number) {
  const offset = (100 - sizePercent) / 2;
  return `<svg x="${offset}" y="${offset}" width="${sizePercent}" height="${sizePercent}">${markSvg}</svg>`;
}

function drawMonochromeMark(sizePercent: number) {
  return `<g filter="url(#monochrome)">${drawMark(sizePercent)}</g>`;
}

function writePng(fileName: string, sizePx: number, content: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">${DEFINITIONS}${content}</svg>`;
  const renderer = new Resvg(svg, {font: {loadSystemFonts: false}});
  const outputPath = path.join(BRAND_DIRECTORY, fileName);
  writeFileSync(outputPath, renderer.render().asPng());
  console.log(outputPath);
}

writePng('icon.png', 1024, BACKGROUND + drawMark(78));
writePng('adaptive-background.png', 432, BACKGROUND);
writePng('adaptive-foreground.png', 432, drawMark(ADAPTIVE_MARK_PERCENT));
writePng(
  'adaptive-monochrome.png',
  432,
  drawMonochromeMark(ADAPTIVE_MARK_PERCENT),
);
writePng('notification.png', 96, drawMonochromeMark(94));
writePng('splash.png', 720, drawMark(100));
