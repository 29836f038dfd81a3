import path from 'node:path';
import { PACKAGE_DIRECTORY, writeFileIfChanged } from '../files';
import { buildPacks } from '../packs';

for (const pack of buildPacks()) {
  const outputPath = path.join(PACKAGE_DIRECTORY, 'dist', 'packs', `${pack.code}.json`);
  writeFileIfChanged(outputPath, JSON.stringify(pack));
  console.log(`${outputPath} (version ${pack.version})`);
}
