import { findBundleProblems } from '../../scripts/guards/bundleSources.mjs';

function createSourceMap(sources) {
  return { sources, sourcesContent: sources.map(() => null) };
}

test.each([
  '/App.jsx',
  '/domain/developer.js',
  '/node_modules/library/dev/index.js',
  '/node_modules/library/tests/index.js',
])('accepts a bundle that contains %s', (source) => {
  expect(findBundleProblems(createSourceMap(['/index.js', source]))).toEqual([]);
});

test.each([
  ['/dev/fakeEntitlements.js', 'bundle contains /dev/fakeEntitlements.js'],
  ['/dev/scenarios/index.js', 'bundle contains /dev/scenarios/index.js'],
  ['/tests/helpers/testSqlite.js', 'bundle contains /tests/helpers/testSqlite.js'],
  ['/dev\\launch.js', 'bundle contains /dev/launch.js'],
])('reports %s', (source, expectedProblem) => {
  expect(findBundleProblems(createSourceMap(['/index.js', source]))).toEqual([expectedProblem]);
});

test.each([
  ['is empty', []],
  ['has absolute paths', ['/home/user/app/index.js', '/home/user/app/dev/launch.js']],
])('reports a source map that %s', (description, sources) => {
  expect(findBundleProblems(createSourceMap(sources))).toEqual([
    'source map does not list /index.js',
  ]);
});

test.each([
  ['../dev/sample.json', ['bundle contains /dev/sample.json']],
  ['../locales/en.json', []],
])('follows the import of %s, which the source map omits', (importPath, expectedProblems) => {
  const sourceMap = {
    sources: ['/index.js', '/utils/i18n.js'],
    sourcesContent: ['', `import data from '${importPath}';`],
  };

  expect(findBundleProblems(sourceMap)).toEqual(expectedProblems);
});
