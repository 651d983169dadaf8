// Regenerates both platforms' icons and launch colours from the mark and the theme.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildAndroidAssets } from './icons/android';
import { buildIosAssets } from './icons/ios';
import type { AssetFiles } from './icons/mark';
import { MOBILE_DIRECTORY } from './paths';

function writeAssets(outputDirectory: string, files: AssetFiles): void {
  for (const [relativePath, contents] of Object.entries(files)) {
    const filePath = path.join(MOBILE_DIRECTORY, outputDirectory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, contents);
  }
}

writeAssets('android/app/src/main/res', buildAndroidAssets());
writeAssets('ios/Noonward/Images.xcassets', buildIosAssets());
