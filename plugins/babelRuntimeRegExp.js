/**
 * Babel plugin that rewrites `/…\p{L}…/u` as `new RegExp('…', 'u')`. Hermes
 * precompiles a literal, and stores several kilobytes of character ranges in
 * the bundle for each Unicode property in it.
 */
module.exports = ({types}) => ({
  visitor: {
    RegExpLiteral(path) {
      const {pattern, flags} = path.node;
      if (!pattern.includes('\\p{')) return;
      path.replaceWith(
        types.newExpression(types.identifier('RegExp'), [
          types.stringLiteral(pattern),
          types.stringLiteral(flags),
        ]),
      );
    },
  },
});
