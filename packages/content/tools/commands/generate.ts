import path from 'node:path';
import { buildBundleFiles } from '../bundle';
import { readContent } from '../content';
import { PACKAGE_DIRECTORY, writeFileIfChanged } from '../files';

for (const [fileName, text] of buildBundleFiles(readContent())) {
  writeFileIfChanged(path.join(PACKAGE_DIRECTORY, 'generated', fileName), text);
}
