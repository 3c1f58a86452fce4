// Draws the logo, the track of a mud tyre in a turn, and writes every icon made from it.
import { writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/environment.ts';

const ACCENT = '#0a7a54';
// The visible square of an Android adaptive icon, whose layers have a margin on each side.
const SIZE = 72;
const ADAPTIVE_MARGIN = 18;
const STROKE_WIDTH = 1.6;
const TURN = { radius: 110, centreAngle: 0.5 };
const TRACK_WIDTH = 36;
const LUG_PITCH = 15;
const LUG_PAIR_COUNT = 10;
const LUG_CORNERS = [
  [0, 1],
  [0.44, 1],
  [0.44, 0.66],
  [0.86, 0.17],
  [0.6, 0.04],
  [0.52, 0.04],
  [0, 0.56],
];
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Koleya/Images.xcassets';

/** `distance` counts lugs from the icon's centre. `offset` runs across the track, from -1 to 1. */
function getTrackPoint(distance, offset) {
  const angle = TURN.centreAngle + (distance * LUG_PITCH) / TURN.radius;
  const radius = TURN.radius + (offset * TRACK_WIDTH) / 2;
  const x = SIZE / 2 + TURN.radius * Math.cos(TURN.centreAngle) - radius * Math.cos(angle);
  const y = SIZE / 2 + TURN.radius * Math.sin(TURN.centreAngle) - radius * Math.sin(angle);
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function drawLug(distance, side) {
  const corners = LUG_CORNERS.map(([along, across]) =>
    getTrackPoint(distance + along, side * across),
  );
  return `M${corners.join('L')}Z`;
}

const trackPath = Array.from({ length: LUG_PAIR_COUNT }, (_, index) => index - LUG_PAIR_COUNT / 2)
  .map(distance => drawLug(distance, -1) + drawLug(distance + 0.5, 1))
  .join('');

function drawSvg(pixelSize, cornerRadius) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${SIZE} ${SIZE}">
  <clipPath id="tile"><rect width="${SIZE}" height="${SIZE}" rx="${cornerRadius}"/></clipPath>
  <g clip-path="url(#tile)">
    <rect width="${SIZE}" height="${SIZE}" fill="${ACCENT}"/>
    <path d="${trackPath}" fill="#fff" stroke="#fff" stroke-width="${STROKE_WIDTH}" stroke-linejoin="round"/>
  </g>
</svg>
`;
}

function drawVectorDrawable(margin, backgroundElements = '') {
  const size = SIZE + 2 * margin;
  return `<!-- Written by scripts/generate-icons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="${size}dp" android:height="${size}dp" android:viewportWidth="${size}" android:viewportHeight="${size}">
    <group android:translateX="${margin}" android:translateY="${margin}">${backgroundElements}
        <path android:pathData="${trackPath}" android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeWidth="${STROKE_WIDTH}" android:strokeLineJoin="round" />
    </group>
</vector>
`;
}

const circlePath = 'M0 36a36 36 0 1 0 72 0a36 36 0 1 0 -72 0Z';
const circleBackground = `
        <clip-path android:pathData="${circlePath}" />
        <path android:pathData="${circlePath}" android:fillColor="${ACCENT}" />`;

const textFiles = {
  [`${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`]: drawVectorDrawable(ADAPTIVE_MARGIN),
  [`${ANDROID_RESOURCES}/mipmap-anydpi/ic_launcher.xml`]: drawVectorDrawable(0, circleBackground),
  [`${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo.svg`]: drawSvg(96, 16),
  'web/public/favicon.svg': drawSvg(32, 16),
  'assets/logo.json': `${JSON.stringify({ size: SIZE, strokeWidth: STROKE_WIDTH, trackPath }, null, 2)}\n`,
};
for (const [path, content] of Object.entries(textFiles)) {
  writeFileSync(path, content);
}

// iOS rounds the corners itself and refuses transparency.
const pngSizes = {
  [`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`]: 1024,
  'web/public/apple-touch-icon.png': 180,
};
const browser = await chromium.launch({ executablePath: findChromium() });
for (const [path, size] of Object.entries(pngSizes)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin: 0">${drawSvg(size, 0)}</body>`);
  await page.screenshot({ path });
}
await browser.close();
