import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { readJson } from './files';

const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'content-files-'));
const filePath = path.join(directory, 'item.json');
afterAll(() => fs.rmSync(directory, { recursive: true }));

it('reads a file with a BOM and CRLF line endings', () => {
  fs.writeFileSync(filePath, '\uFEFF[\r\n"șantier"\r\n]');
  expect(readJson(filePath)).toEqual(['șantier']);
});

it.each(['latin1', 'utf16le'] as const)('refuses a file saved as %s', (encoding) => {
  fs.writeFileSync(filePath, '["£20"]', encoding);
  expect(() => readJson(filePath)).toThrow('item.json is not UTF-8');
});
