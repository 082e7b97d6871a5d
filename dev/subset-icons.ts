// Writes the app's icon font and glyph map, with only the Material Design icons that its source names.

import { globSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';

const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';
const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile/src');
const OUTPUT_DIRECTORY = path.join(SOURCE_DIRECTORY, 'ui/icon-font');
const QUOTED_NAME = /(?<=['"])[a-z\d-]+(?=['"])/g;

function readPackageFile(filePath: string): Buffer {
  return readFileSync(new URL(import.meta.resolve(`${ICON_PACKAGE}/${filePath}`)));
}

const quotedNames = new Set(
  globSync(path.join(SOURCE_DIRECTORY, '**/*.{ts,tsx}')).flatMap(
    (filePath) => readFileSync(filePath, 'utf8').match(QUOTED_NAME) ?? [],
  ),
);
const allCodePoints: Record<string, number> = JSON.parse(
  readPackageFile('glyphmaps/MaterialDesignIcons.json').toString(),
);
const usedIcons = Object.entries(allCodePoints).filter(([name]) => quotedNames.has(name));
const font = await subsetFont(
  readPackageFile('fonts/MaterialDesignIcons.ttf'),
  String.fromCodePoint(...usedIcons.map(([, codePoint]) => codePoint)),
);

const glyphMap = JSON.stringify(Object.fromEntries(usedIcons), undefined, 2);
writeFileSync(path.join(OUTPUT_DIRECTORY, 'code-points.json'), `${glyphMap}\n`);
writeFileSync(path.join(OUTPUT_DIRECTORY, 'icons.ttf'), font);
console.log(`Wrote ${usedIcons.length} icons in ${font.length} bytes.`);
