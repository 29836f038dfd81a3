import { exitWithError, resolveArgumentPath } from '../cli';
import { readUtf8File } from '../files';
import { publishPack } from '../publishing';

const fileArgument = process.argv[2] ?? exitWithError('Usage: publish:pack -- <file>');
const serverUrl = process.env.SERVER_URL || exitWithError('SERVER_URL is not set');
const editorToken = process.env.EDITOR_TOKEN || exitWithError('EDITOR_TOKEN is not set');

try {
  const packJson = readUtf8File(resolveArgumentPath(fileArgument));
  await publishPack({ serverUrl, editorToken, packJson });
  console.log(`Published ${fileArgument} to ${serverUrl}`);
} catch (error) {
  exitWithError(error instanceof Error ? error.message : String(error));
}
