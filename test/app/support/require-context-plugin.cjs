/** Babel plugin: replaces Metro's `require.context`, which Jest lacks, with expo-router's implementation for tests. */
module.exports = function createRequireContextPlugin({ template }) {
  return {
    visitor: {
      CallExpression(path) {
        if (!path.get('callee').matchesPattern('require.context')) return;
        const [directory, ...options] = path.node.arguments;
        path.replaceWith(template.expression.ast`
          require('expo-router/internal/testing').requireContext(require('node:path').join(__dirname, ${directory}), ${options})
        `);
      },
    },
  };
};
