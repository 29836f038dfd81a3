import path from 'node:path';
import { readContent } from '../content';
import { DATA_DIRECTORY, writeJson } from '../files';
import { assembleMockExams } from '../mockAssembly';

const outputPath = path.join(DATA_DIRECTORY, 'en', 'mock-exams.json');
const mockExams = assembleMockExams(readContent().questions);
writeJson(outputPath, mockExams);
console.log(`Wrote ${mockExams.length} mock exams to ${outputPath}`);
