// Renders the app icons and the splash image into assets/images, from the app's own hangboard
// drawing, palette and display font.

import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { compileFunction } from 'node:vm';
import { transformFileSync } from '@babel/core';
import { chromium } from '@playwright/test';
import { renderToStaticMarkup } from 'react-dom/server';
import playwrightConfig from '../playwright.config.js';

const require = createRequire(import.meta.url);

const OUTPUT_DIRECTORY = 'assets/images';
const FONT_PATH = '@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf';
const SVG_ELEMENTS = { Circle: 'circle', G: 'g', Path: 'path', Rect: 'rect' };

/** Evaluates an app module in Node, with plain SVG elements in place of react-native-svg. */
function loadAppModule(filePath) {
  const { code } = transformFileSync(filePath);
  const moduleExports = {};
  const requireDependency = (name) => (name === 'react-native-svg' ? SVG_ELEMENTS : require(name));
  compileFunction(code, ['exports', 'require'])(moduleExports, requireDependency);
  return moduleExports;
}

const { DRAWINGS } = loadAppModule('components/ui/drawings.jsx');
const palette = loadAppModule('assets/theme/tokens.js').PALETTES.light;

/** Returns the hangboard, centred on the origin. */
function drawHangboard({ highlightColor, strokeWidth }) {
  const highlight = { fill: highlightColor, stroke: highlightColor };
  return `
    <g transform="translate(-60 -41.5)" fill="none" stroke="${palette.onBand}"
       stroke-width="${strokeWidth}" stroke-linejoin="round">
      ${renderToStaticMarkup(DRAWINGS.hangboard(highlight))}
    </g>`;
}

/** Returns the hangboard over the number 20. It fits a circle of diameter 160. */
function drawLogo(highlightColor) {
  return `
    <g transform="translate(0 -29)">${drawHangboard({ highlightColor, strokeWidth: 3.2 })}</g>
    <text y="57" font-size="72" fill="${highlightColor}">20</text>`;
}

/** Returns a solid board with its holds cut out: at 24 dp, outlines are too thin to read. */
function drawSilhouette() {
  return `
    <style>mask path { fill: white; }</style>
    <mask id="holds">${renderToStaticMarkup(DRAWINGS.hangboard({}))}</mask>
    <rect transform="scale(1 1.3) translate(-60 -41.5)" width="120" height="84"
          fill="${palette.onBand}" mask="url(#holds)" />`;
}

/** Returns the hangboard over the app's name. It fits a circle of diameter 144. */
function drawSplash() {
  const hangboard = drawHangboard({ highlightColor: palette.action, strokeWidth: 2 });
  return `
    <g transform="translate(0 -15)">${hangboard}</g>
    <text y="38" font-size="26" fill="${palette.onBand}">Twenty Mil</text>`;
}

// `canvasSize` is in drawing units. Android masks an adaptive icon to a circle of 66/108 of its
// canvas, and the splash image to a circle of its full width.
const IMAGES = [
  {
    name: 'icon',
    sizePx: 1024,
    canvasSize: 156,
    content: drawLogo(palette.action),
    isOpaque: true,
  },
  { name: 'adaptive-icon', sizePx: 1024, canvasSize: 270, content: drawLogo(palette.action) },
  { name: 'monochrome-icon', sizePx: 1024, canvasSize: 270, content: drawLogo(palette.onBand) },
  { name: 'notification-icon', sizePx: 96, canvasSize: 120, content: drawSilhouette() },
  { name: 'splash', sizePx: 1024, canvasSize: 144, content: drawSplash() },
];

const fontBase64 = readFileSync(require.resolve(FONT_PATH), 'base64');

/** Returns a PNG. An opaque one has no alpha channel, which the App Store requires of an icon. */
async function renderImage(page, { sizePx, canvasSize, content, isOpaque = false }) {
  const viewBox = [-canvasSize / 2, -canvasSize / 2, canvasSize, canvasSize].join(' ');
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`
    <style>
      @font-face { font-family: Display; src: url(data:font/ttf;base64,${fontBase64}); }
      body { margin: 0; background: ${isOpaque ? palette.header : 'transparent'}; }
      svg { display: block; font-family: Display; text-anchor: middle; }
    </style>
    <svg width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${content}</svg>`);
  await page.evaluate('document.fonts.ready');
  return page.screenshot({ omitBackground: !isOpaque });
}

const browser = await chromium.launch(playwrightConfig.use.launchOptions);
try {
  const page = await browser.newPage();
  for (const image of IMAGES) {
    const outputPath = `${OUTPUT_DIRECTORY}/${image.name}.png`;
    writeFileSync(outputPath, await renderImage(page, image));
    console.log(outputPath);
  }
} finally {
  await browser.close();
}
