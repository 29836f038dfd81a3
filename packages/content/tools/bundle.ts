import { groupBy } from 'es-toolkit';
import { summarizeChapter, summarizeQuestion, type TranslationPack } from '../src';
import type { Content, Language } from './content';
import { buildTranslationPack } from './packs';

const BUNDLE_HEADER = '// Generated from data/ by `npm run generate`. Do not edit.';

const BUNDLE_DECLARATION = `${BUNDLE_HEADER}
import type { BundledContent } from '../src/types';

export declare const bundledContent: BundledContent;
`;

/** Returns the text of each generated file by its name, with `bundle.cjs` after its imports. */
export function buildBundleFiles(content: Content): Map<string, string> {
  const files = new Map<string, string>();

  /** Adds `<name>.json` to `files` and returns the source of a function that loads it. */
  function addLoader(name: string, value: unknown): string {
    files.set(`${name}.json`, JSON.stringify(value));
    return `() => require('./${name}.json')`;
  }

  function addTopicLoaders(name: string, items: { topicId: number }[]): string[] {
    return content.topics.map(({ id }) => {
      const topicItems = items.filter((item) => item.topicId === id);
      return `${id}: ${addLoader(`${name}-${id}`, topicItems)}`;
    });
  }

  const svgGroups = groupBy(Object.entries(content.svgByImageId), ([id]) => id.replace(/-.*/, ''));
  const svgLoaders = Object.entries(svgGroups).map(
    ([prefix, svgs]) => `'${prefix}': ${addLoader(`svg-${prefix}`, Object.fromEntries(svgs))}`,
  );
  const languages = content.languages.map((language) => {
    const { code, name, englishName, version } = language;
    const loader = addLoader(`language-${code}`, buildBundledPack(content, language));
    return `{ ...${JSON.stringify({ code, name, englishName, version })}, loadPack: ${loader} }`;
  });

  // CommonJS, because a `require` inside a function is the only synchronous lazy load that Metro,
  // Jest, Next.js and Node all support.
  const source = `${BUNDLE_HEADER}
const loadIndex = ${addLoader('index', buildIndex(content))};
const questionLoaders = { ${addTopicLoaders('questions', content.questions).join(',\n  ')} };
const chapterLoaders = { ${addTopicLoaders('chapters', content.chapters).join(',\n  ')} };
const svgLoaders = { ${svgLoaders.join(',\n  ')} };

exports.bundledContent = {
  ...loadIndex(),
  languages: [${languages.join(',\n    ')}],
  loadQuestions: (topicId) => questionLoaders[topicId]?.() ?? [],
  loadChapters: (topicId) => chapterLoaders[topicId]?.() ?? [],
  loadImages: ${addLoader('images', content.images)},
  loadGames: ${addLoader('games', content.games)},
  loadSources: ${addLoader('sources', content.sources)},
  loadSvg(imageId) {
    const svg = svgLoaders[imageId.split('-')[0]]?.()[imageId];
    if (svg === undefined) throw new Error(\`No bundled SVG has imageId "\${imageId}"\`);
    return svg;
  },
};
`;
  return files.set('bundle.d.cts', BUNDLE_DECLARATION).set('bundle.cjs', source);
}

/** Filters `language` to the free topics' questions and chapters, and the images they use. */
export function buildBundledPack(content: Content, language: Language): TranslationPack {
  const freeTopicIds = content.topics.filter((topic) => topic.isFree).map((topic) => topic.id);
  const bundledIds = new Set(
    [...content.questions, ...content.chapters]
      .filter((item) => freeTopicIds.includes(item.topicId))
      .flatMap((item) => [item.id, item.imageRef]),
  );
  const items = language.items.filter((item) => bundledIds.has(item.id));
  return buildTranslationPack({ ...language, items });
}

function buildIndex({ metadata, topics, mockExams, questions, chapters }: Content): object {
  return {
    ...metadata,
    topics,
    mockExams,
    questionSummaries: questions.map(summarizeQuestion),
    chapterSummaries: chapters.map(summarizeChapter),
  };
}
