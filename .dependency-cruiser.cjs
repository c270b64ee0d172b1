const rule = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true }),
    rule(
      'source-imports-no-tooling',
      { path: '^[^/]+/src/' },
      { path: '^(dev|test|bench|build|[^/]+/test)/' },
    ),
    rule(
      'core-imports-no-workspace',
      { path: '^core/' },
      { path: '^(server|app|form-page|device)/' },
    ),
    rule('core-has-no-views', { path: '^core/' }, { path: 'node_modules/p?react' }),
    rule(
      'only-the-server-uses-node',
      { path: '^(core|app|form-page|device)/' },
      { dependencyTypes: ['core'] },
    ),
    rule(
      'clients-stand-apart',
      { path: '^(app|form-page|device)/' },
      { path: '^(server|app|form-page)/', pathNot: '^$1/' },
    ),
    rule(
      'server-only-renders-the-page',
      { path: '^server/' },
      { path: '^(app|form-page|device)/', pathNot: '^form-page/src/render\\.tsx$' },
    ),
    rule(
      'clients-take-only-types-from-schemas',
      { path: '^(app|form-page|device)/' },
      { path: 'node_modules/zod/', reachable: true },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
