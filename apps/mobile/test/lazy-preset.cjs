module.exports = () => ({ presets: [['babel-preset-expo', { lazyImports: () => true }]] });
