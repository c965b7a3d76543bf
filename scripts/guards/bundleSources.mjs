import { posix } from 'node:path';

const ENTRY_PATH = '/index.js';
const UNSHIPPED_PREFIXES = ['/dev/', '/scripts/', '/tests/'];
const RELATIVE_JSON_PATH = /(?<=['"])\.\.?\/[^'"\n]+\.json(?=['"])/g;

/** A Hermes source map omits JSON modules, so they are taken from the text of their importers. */
function listModulePaths({ sources, sourcesContent }) {
  return sources.flatMap((source, index) => {
    const sourcePath = source.replaceAll('\\', '/');
    const jsonImports = sourcesContent[index]?.match(RELATIVE_JSON_PATH) ?? [];
    const directory = posix.dirname(sourcePath);
    return [sourcePath, ...jsonImports.map((jsonImport) => posix.join(directory, jsonImport))];
  });
}

/**
 * Returns a message for each problem in a bundle's source map. Metro writes its paths relative to
 * the project root, with a leading slash.
 */
export function findBundleProblems(sourceMap) {
  const modulePaths = listModulePaths(sourceMap);
  // If Metro changed its path format, no prefix would match and every bundle would pass.
  if (!modulePaths.includes(ENTRY_PATH)) return [`source map does not list ${ENTRY_PATH}`];
  return modulePaths
    .filter((modulePath) => UNSHIPPED_PREFIXES.some((prefix) => modulePath.startsWith(prefix)))
    .map((modulePath) => `bundle contains ${modulePath}`);
}
