// Draws the app's icons from the theme's colours.

import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { GRADIENTS, PALETTES } from 'theme/palette';

import { LAUNCH_OPTIONS } from './browser/chromium';

const { coinRim, coinMark, white } = PALETTES.light;
const FONT = require.resolve('@expo-google-fonts/manrope/800ExtraBold/Manrope_800ExtraBold.ttf');

const gradient = (name) => `<linearGradient id="${name}" x2="1" y2="1">
  ${GRADIENTS.light[name].map((colour, offset) => `<stop offset="${offset}" stop-color="${colour}"/>`).join('')}
</linearGradient>`;

const sign = (colour) =>
  `<text y="19" font-size="54" text-anchor="middle" fill="${colour}">¥</text>`;
const scaled = (scale, shape) => `<g transform="scale(${scale})">${shape}</g>`;

const GROUND = '<rect x="-50" y="-50" width="100" height="100" fill="url(#header)"/>';
const COIN = `<circle r="50" fill="${coinRim}"/><circle r="43" fill="url(#coin)"/>${sign(coinMark)}`;
const SILHOUETTE = `<mask id="cut"><circle r="50" fill="white"/>${sign('black')}</mask>
  <circle r="50" fill="${white}" mask="url(#cut)"/>`;

// Android crops an adaptive icon to its middle 61%.
const PICTURES = {
  'assets/icon.png': [1024, GROUND + scaled(0.64, COIN)],
  'assets/adaptive-background.png': [432, GROUND],
  'assets/adaptive-foreground.png': [432, scaled(0.46, COIN)],
  'assets/adaptive-monochrome.png': [432, scaled(0.46, SILHOUETTE)],
  'assets/coin.png': [512, COIN],
  'dev/public/favicon.ico': [48, COIN],
};

async function draw() {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  for (const [path, [size, shapes]] of Object.entries(PICTURES)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>
      @font-face { font-family: Mark; src: url(data:font/ttf;base64,${readFileSync(FONT, 'base64')}) }
      svg { position: fixed; inset: 0; font-family: Mark }
    </style><svg viewBox="-50 -50 100 100">${gradient('header')}${gradient('coin')}${shapes}</svg>`);
    await page.screenshot({ path, type: 'png', omitBackground: true });
  }
  await browser.close();
}

draw();
