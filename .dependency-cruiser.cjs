const APP = '^apps/mobile/src';
const SHIPPED = { path: '^(apps|packages)/[^/]+/(src/|index\\.ts)', pathNot: '\\.test\\.tsx?$' };

const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { ...SHIPPED, ...(from && { path: from }) },
  to: typeof to === 'string' ? { path: to } : to,
});

/** Imports point down only. docs/architecture.md describes the layers. */
module.exports = {
  forbidden: [
    forbid('no-cycles', undefined, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('shipped-code-has-no-stand-ins', undefined, '^(apps|packages)/[^/]+/(dev|test)/'),
    forbid('core-stands-alone', '^packages/core/', '^(apps|packages/(assistant|languages))/'),
    forbid('languages-use-only-core', '^packages/languages/', '^(apps|packages/assistant)/'),
    forbid('assistant-uses-no-app', '^packages/assistant/src/', '^apps/'),
    forbid('apps-stand-apart', '^apps/([^/]+)/src/', { path: '^apps/', pathNot: '^apps/$1/' }),
    forbid('platform-uses-no-feature', '^apps/server/src/platform/', '^apps/server/src/features/'),
    forbid('screens-are-below-the-app', `${APP}/screens/`, `${APP}/app/`),
    forbid('features-are-below-screens', `${APP}/features/`, `${APP}/(app|screens)/`),
    forbid('features-stand-apart', `${APP}/features/([^/]+)/`, {
      path: `${APP}/features/`,
      pathNot: `${APP}/features/$1/`,
    }),
    forbid('state-is-below-features', `${APP}/state/`, `${APP}/(app|screens|features)/`),
    forbid('services-are-below-state', `${APP}/services/`, `${APP}/(app|screens|features|state)/`),
    forbid('ui-is-a-leaf', `${APP}/ui/`, { path: APP, pathNot: `${APP}/ui/` }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
