/** Reports syntax errors in the Swift modules. It does not check types: that needs Xcode. */
import { globSync, readFileSync } from 'node:fs';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const SOURCE_PATTERN = 'modules/**/*.swift';

/** The parser marks unexpected text as `ERROR`, and inserts an empty leaf for a missing token. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  const isMissingToken = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) return [node];
  return node.children().flatMap(findSyntaxErrors);
}

registerDynamicLanguage({ swift });

const paths = globSync(SOURCE_PATTERN);
if (paths.length === 0) throw new Error(`no file matches ${SOURCE_PATTERN}`);

for (const path of paths) {
  for (const node of findSyntaxErrors(parse('swift', readFileSync(path, 'utf8')).root())) {
    const { line, column } = node.range().start;
    console.error(`${path}:${line + 1}:${column + 1}: syntax error`);
    process.exitCode = 1;
  }
}
