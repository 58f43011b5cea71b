/** Renders every icon of the app from the two SVG files in this directory. */
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

interface IconTarget {
  sourcePath: string;
  outputPath: string;
  /** Side of the square image in pixels. */
  size: number;
  /** Side of the logo as a fraction of `size`. */
  logoRatio: number;
  isOpaque?: boolean;
}

const COLOR_LOGO = 'scripts/icons/logo.svg';
const MONOCHROME_LOGO = 'scripts/icons/logo-monochrome.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Railsight/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ADAPTIVE_ICON_DP = 108;
const NOTIFICATION_ICON_DP = 24;
const LAUNCH_LOGO_POINTS = 128;
/** The colour of the table frame in logo.svg. */
const FRAME_COLOR = '#15161B';

function listAndroidTargets(density: string, scale: number): IconTarget[] {
  const launcherPrefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
  // Both layers keep their artwork inside the adaptive icon's 66 dp safe circle.
  return [
    {
      sourcePath: COLOR_LOGO,
      outputPath: `${launcherPrefix}_foreground.png`,
      size: ADAPTIVE_ICON_DP * scale,
      logoRatio: 66 / ADAPTIVE_ICON_DP,
    },
    {
      sourcePath: MONOCHROME_LOGO,
      outputPath: `${launcherPrefix}_monochrome.png`,
      size: ADAPTIVE_ICON_DP * scale,
      logoRatio: 46 / ADAPTIVE_ICON_DP,
    },
    {
      sourcePath: MONOCHROME_LOGO,
      outputPath: `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
      size: NOTIFICATION_ICON_DP * scale,
      logoRatio: 0.92,
    },
  ];
}

const TARGETS: IconTarget[] = [
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
    listAndroidTargets(density, scale),
  ),
  ...[2, 3].map(scale => ({
    sourcePath: COLOR_LOGO,
    outputPath: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    size: LAUNCH_LOGO_POINTS * scale,
    logoRatio: 1,
  })),
  {
    sourcePath: COLOR_LOGO,
    outputPath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    logoRatio: 1,
    // App Store Connect rejects an icon with an alpha channel.
    isOpaque: true,
  },
  {
    sourcePath: COLOR_LOGO,
    outputPath: 'src/assets/logo.png',
    size: 192,
    logoRatio: 1,
  },
];

async function renderIcon(target: IconTarget): Promise<void> {
  const margin = Math.round((target.size * (1 - target.logoRatio)) / 2);
  const image = sharp(target.sourcePath).resize(target.size - 2 * margin);
  if (target.isOpaque) {
    image.flatten({background: FRAME_COLOR});
  } else {
    image.extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: 'transparent',
    });
  }
  await mkdir(path.dirname(target.outputPath), {recursive: true});
  await image.toFile(target.outputPath);
}

void Promise.all(TARGETS.map(renderIcon));
