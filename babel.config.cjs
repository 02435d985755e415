// Jest's counterpart of inlineRequires in metro.config.cjs: a test file evaluates only the
// screens that it opens. Metro transforms imports itself and ignores this option.
const isScreenModule = (importPath) => /(Screen|Sheet)\.js$/.test(importPath);

module.exports = { presets: [['babel-preset-expo', { lazyImports: isScreenModule }]] };
