/** A Babel plugin that provides Metro's `require.context`, which Jest lacks. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(path) {
      if (!path.get("callee").matchesPattern("require.context")) return;
      path.replaceWith(template.expression.ast`
        require("@/test/native/support/require-context")
          .createRequireContext(__dirname, ${path.node.arguments[0]})
      `);
    },
  },
});
