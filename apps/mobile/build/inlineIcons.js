const icons = require("@mdi/js");

/** Replaces each import from @mdi/js with its path data, because Metro would otherwise bundle all 7,000 icons. */
module.exports = ({ types }) => ({
  visitor: {
    ImportDeclaration(declaration) {
      if (declaration.node.source.value !== "@mdi/js") return;
      for (const { imported, local } of declaration.node.specifiers) {
        const path = icons[imported.name];
        if (!path) throw declaration.buildCodeFrameError(`There is no icon named ${imported.name}`);
        for (const use of declaration.scope.getBinding(local.name).referencePaths) {
          use.replaceWith(types.stringLiteral(path));
        }
      }
      declaration.remove();
    },
  },
});
