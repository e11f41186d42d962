import { parse, type AnyNode, type CallExpression } from 'acorn';

// These objects all expose the page's `location`, and the window's globals need no prefix.
const GLOBAL_OBJECT_PREFIX = /^(?:(?:window|self|top|parent|globalThis|document)\.)+/;

/** Returns no statements if `source` has a syntax error, since a browser then runs none. */
export function parseStatements(source: string): AnyNode[] {
  try {
    return parse(source, {
      ecmaVersion: 'latest',
      // One grammar for classic scripts, modules and event handler attributes.
      allowReturnOutsideFunction: true,
      allowAwaitOutsideFunction: true,
      allowImportExportEverywhere: true,
    }).body;
  } catch {
    return [];
  }
}

export function getStringLiteral(node: AnyNode | undefined): string | null {
  if (node?.type === 'TemplateLiteral' && node.expressions.length === 0) {
    return node.quasis[0]?.value.cooked ?? null;
  }
  return node?.type === 'Literal' && typeof node.value === 'string' ? node.value : null;
}

/** Evaluates a literal or a product of literals, as in `15 * 60 * 1000`. Anything else gives 0. */
export function evaluateProduct(node: AnyNode | null | undefined): number {
  if (node?.type === 'BinaryExpression' && node.operator === '*') {
    return evaluateProduct(node.left) * evaluateProduct(node.right);
  }
  return node?.type === 'Literal' ? Number(node.value) || 0 : 0;
}

/** Writes "?" for a part of the path that is known only at run time. */
function getAccessPath(node: AnyNode): string {
  switch (node.type) {
    case 'Identifier':
      return node.name;
    case 'CallExpression':
      return `${getAccessPath(node.callee)}()`;
    case 'MemberExpression': {
      const name = node.computed ? getStringLiteral(node.property) : getAccessPath(node.property);
      return `${getAccessPath(node.object)}.${name ?? '?'}`;
    }
    default:
      return '?';
  }
}

/** Returns "location.href" for `window.top['location'].href`, and "$().ready" for `$(x).ready`. */
export function getGlobalPath(node: AnyNode): string {
  return getAccessPath(node).replace(GLOBAL_OBJECT_PREFIX, '');
}

/** Returns `f` for `f()`, `f.call()` and `f.apply()`. */
export function getCalledFunction({ callee }: CallExpression): AnyNode {
  const isIndirect =
    callee.type === 'MemberExpression' && /\.(?:call|apply)$/.test(getAccessPath(callee));
  return isIndirect ? callee.object : callee;
}

/** Whether `node` can leave its function, which makes the statements after it conditional. */
export function canExit(node: AnyNode | null | undefined): boolean {
  switch (node?.type) {
    case 'ReturnStatement':
    case 'ThrowStatement':
      return true;
    case 'BlockStatement':
      return node.body.some(canExit);
    case 'IfStatement':
      return canExit(node.consequent) || canExit(node.alternate);
    case 'SwitchStatement':
      return node.cases.some(({ consequent }) => consequent.some(canExit));
    case 'TryStatement':
      return [node.block, node.handler?.body, node.finalizer].some(canExit);
    case 'DoWhileStatement':
    case 'ForInStatement':
    case 'ForOfStatement':
    case 'ForStatement':
    case 'WhileStatement':
      return canExit(node.body);
    default:
      return false;
  }
}
