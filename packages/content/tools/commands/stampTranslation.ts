import path from 'node:path';
import { exitWithError, resolveArgumentPath } from '../cli';
import { listItemFiles, listTranslatableItems, readEnglishContent } from '../content';
import { DATA_DIRECTORY, readJson, writeJson } from '../files';
import { stampTranslations, type DraftTranslation } from '../stamping';

const [code, ...fileArguments] = process.argv.slice(2);
if (!code || code === 'en') exitWithError('Usage: stamp:translation -- <language code> [file…]');

const languageDirectory = path.join(DATA_DIRECTORY, code);
const languageFiles = listItemFiles(languageDirectory);
if (languageFiles.length === 0) exitWithError(`${languageDirectory} has no translation files`);

/** `argument` is relative to the language's directory or to the shell's working directory. */
function findLanguageFile(argument: string): string {
  const candidates = [path.resolve(languageDirectory, argument), resolveArgumentPath(argument)];
  const filePath = candidates.find((candidate) => languageFiles.includes(candidate));
  return (
    filePath ?? exitWithError(`"${argument}" is not a translation file in ${languageDirectory}`)
  );
}

const englishItems = listTranslatableItems(readEnglishContent());
const filePaths = fileArguments.length > 0 ? fileArguments.map(findLanguageFile) : languageFiles;
for (const filePath of filePaths) {
  const drafts = readJson<DraftTranslation[]>(filePath);
  const unstampedCount = drafts.filter((draft) => !draft.sourceHash).length;
  if (unstampedCount > 0) writeJson(filePath, stampTranslations(drafts, englishItems));
  console.log(
    `${path.relative(DATA_DIRECTORY, filePath)}: stamped ${unstampedCount} of ${drafts.length} items`,
  );
}
