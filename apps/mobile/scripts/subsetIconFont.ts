// Usage, from apps/mobile: npx tsx scripts/subsetIconFont.ts [name of a Material Community Icon…]
import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import currentGlyphs from '../assets/fonts/glyphs.json';

const SOURCE_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';

function readSourceFile(relativePath: string): Buffer {
  return readFileSync(require.resolve(`${SOURCE_DIRECTORY}/${relativePath}`));
}

async function writeSubset(addedNames: string[]): Promise<void> {
  const codePoints: Record<string, number> = JSON.parse(
    readSourceFile('glyphmaps/MaterialCommunityIcons.json').toString(),
  );
  const glyphs: Record<string, number> = { ...currentGlyphs };
  for (const name of addedNames) {
    const codePoint = codePoints[name];
    if (!codePoint) throw new Error(`Material Community Icons has no icon named "${name}"`);
    glyphs[name] = codePoint;
  }
  const font = await subsetFont(
    readSourceFile('Fonts/MaterialCommunityIcons.ttf'),
    String.fromCodePoint(...Object.values(glyphs)),
  );
  writeFileSync('assets/fonts/Glyphs.ttf', font);
  writeFileSync('assets/fonts/glyphs.json', `${JSON.stringify(glyphs, null, 2)}\n`);
}

void writeSubset(process.argv.slice(2));
