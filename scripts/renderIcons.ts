/**
 * Renders the app icons and launch images of both platforms from assets/mark.svg.
 * Requires rsvg-convert, which writes an opaque image without an alpha channel, as iOS demands.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './runCommand';

/** Sizes are in dp. */
type Artwork = { size: number; markSize: number; markColor: string; background?: string };

const MARK_SVG = readFileSync(path.join(PROJECT_DIRECTORY, 'assets/mark.svg'), 'utf8');
const MARK_SVG_SIZE = 48;

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = { '': 1, '@2x': 2, '@3x': 3 };

const LIGHT_PRIMARY = '#0B6E6E';
const DARK_PRIMARY = '#5FD4D0';

const IOS_ICON: Artwork = {
  size: 1024,
  markSize: 740,
  markColor: 'white',
  background: `<rect width="100%" height="100%" fill="${LIGHT_PRIMARY}" />`,
};
const ADAPTIVE_ICON_FOREGROUND: Artwork = { size: 108, markSize: 48, markColor: 'white' };
// Android 7 has no adaptive icons.
const LEGACY_ANDROID_ICON: Artwork = {
  size: 48,
  markSize: 30,
  markColor: 'white',
  background: `<circle cx="24" cy="24" r="22" fill="${LIGHT_PRIMARY}" />`,
};
const ANDROID_LAUNCH_IMAGE = { size: 288, markSize: 120 };
const IOS_LAUNCH_IMAGE = { size: 120, markSize: 120 };

function renderPng(relativePath: string, scale: number, artwork: Artwork): void {
  const { size, markSize, markColor, background = '' } = artwork;
  const margin = (size - markSize) / 2;
  const transform = `translate(${margin} ${margin}) scale(${markSize / MARK_SVG_SIZE})`;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
      ${background}
      <g color="${markColor}" transform="${transform}">${MARK_SVG}</g>
    </svg>`;

  const outputPath = path.join(PROJECT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  execFileSync('rsvg-convert', ['--zoom', String(scale), '--output', outputPath], { input: svg });
}

function renderAndroidImages(): void {
  const resources = 'android/app/src/main/res';
  const lightImage = { ...ANDROID_LAUNCH_IMAGE, markColor: LIGHT_PRIMARY };
  const darkImage = { ...ANDROID_LAUNCH_IMAGE, markColor: DARK_PRIMARY };

  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const iconDirectory = `${resources}/mipmap-${density}`;
    renderPng(`${iconDirectory}/ic_launcher.png`, scale, LEGACY_ANDROID_ICON);
    renderPng(`${iconDirectory}/ic_launcher_foreground.png`, scale, ADAPTIVE_ICON_FOREGROUND);
    renderPng(`${resources}/drawable-${density}/splashscreen_logo.png`, scale, lightImage);
    renderPng(`${resources}/drawable-night-${density}/splashscreen_logo.png`, scale, darkImage);
  }
}

function renderIosImages(): void {
  const catalog = 'ios/Linkloupe/Images.xcassets';
  const lightImage = { ...IOS_LAUNCH_IMAGE, markColor: LIGHT_PRIMARY };
  const darkImage = { ...IOS_LAUNCH_IMAGE, markColor: DARK_PRIMARY };

  renderPng(`${catalog}/AppIcon.appiconset/icon.png`, 1, IOS_ICON);
  for (const [suffix, scale] of Object.entries(IOS_SCALES)) {
    renderPng(`${catalog}/SplashScreenLogo.imageset/image${suffix}.png`, scale, lightImage);
    renderPng(`${catalog}/SplashScreenLogo.imageset/dark_image${suffix}.png`, scale, darkImage);
  }
}

renderAndroidImages();
renderIosImages();
