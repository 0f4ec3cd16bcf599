const { transformSync } = require('esbuild');

/** Compiles for Jest what needs none of Babel's plugins, in a fraction of Babel's time. */
exports.process = (source, path, { transformerConfig }) =>
  transformSync(source, {
    ...transformerConfig,
    loader: path.endsWith('.ts') ? 'ts' : 'tsx',
    ...(!path.includes('node_modules') && { sourcefile: path, sourcemap: 'inline' }),
  });
