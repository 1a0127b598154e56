const TESTS = '\\.test\\.tsx?$|/testing/';

function forbid(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('core-stands-alone', { path: '^core/' }, { path: '^(server|app)/' }),
    forbid('core-has-no-io', { path: '^core/' }, { dependencyTypes: ['core'] }),
    forbid('server-ignores-the-app', { path: '^server/' }, { path: '^app/' }),
    forbid(
      'app-takes-only-server-types',
      { path: '^app/' },
      { path: '^server/', dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'platform-and-ui-import-no-feature',
      { path: '^(server|app)/src/(platform|ui)/' },
      { path: '^$1/src/(features|flows)/' },
    ),
    forbid(
      'features-share-only-schemas-and-fragments',
      // The demo arranges sample data through every feature's own services.
      { path: '^server/src/features/([^/]+)/', pathNot: '/demo/' },
      {
        path: '^server/src/features/',
        pathNot: ['^server/src/features/$1/', '/(schema|fragments)\\.ts$'],
      },
    ),
    forbid(
      'only-routes-and-jobs-call-flows',
      { path: '^server/src/features/', pathNot: ['(routes|jobs)\\.ts$', '/demo/'] },
      { path: '^server/src/flows/' },
    ),
  ],
  options: {
    exclude: { path: `${TESTS}|node_modules` },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
