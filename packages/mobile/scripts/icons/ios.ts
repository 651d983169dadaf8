// The iOS asset catalog: the app icon, and the launch screen's icon and colour.
import { PNG } from 'pngjs';
import { PALETTES } from '../../src/theme/tokens';
import { renderIconPng, type AssetFiles } from './mark';

// Xcode derives every other size from this one.
const APP_ICON_SIZE_PX = 1024;
const LAUNCH_ICON_SIZE_PT = 160;
const PNG_COLOR_TYPE_RGB = 2;

function buildContentsJson(contents: object): string {
  return `${JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2)}\n`;
}

function buildColor(hexColor: string): object {
  const [red, green, blue] = [1, 3, 5].map(
    index => `0x${hexColor.slice(index, index + 2)}`
  );
  return {
    'color-space': 'srgb',
    components: { red, green, blue, alpha: '1.000' },
  };
}

/** The App Store rejects an icon that has an alpha channel. */
function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB });
}

export function buildIosAssets(): AssetFiles {
  return {
    'AppIcon.appiconset/icon.png': removeAlphaChannel(
      renderIconPng(APP_ICON_SIZE_PX, 'square')
    ),
    'AppIcon.appiconset/Contents.json': buildContentsJson({
      images: [
        {
          filename: 'icon.png',
          idiom: 'universal',
          platform: 'ios',
          size: `${APP_ICON_SIZE_PX}x${APP_ICON_SIZE_PX}`,
        },
      ],
    }),
    'LaunchIcon.imageset/icon@2x.png': renderIconPng(
      2 * LAUNCH_ICON_SIZE_PT,
      'circle'
    ),
    'LaunchIcon.imageset/icon@3x.png': renderIconPng(
      3 * LAUNCH_ICON_SIZE_PT,
      'circle'
    ),
    'LaunchIcon.imageset/Contents.json': buildContentsJson({
      images: ['2x', '3x'].map(scale => ({
        filename: `icon@${scale}.png`,
        idiom: 'universal',
        scale,
      })),
    }),
    'Ground.colorset/Contents.json': buildContentsJson({
      colors: [
        { idiom: 'universal', color: buildColor(PALETTES.light.ground) },
        {
          idiom: 'universal',
          color: buildColor(PALETTES.dark.ground),
          appearances: [{ appearance: 'luminosity', value: 'dark' }],
        },
      ],
    }),
  };
}
