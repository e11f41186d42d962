import type { AnyNode, AssignmentExpression, BlockStatement, CallExpression } from 'acorn';
import { runInTimeSlice } from '../../runInTimeSlice';
import { MAX_REDIRECT_DELAY_MS } from './resolveTarget';
import {
  canExit,
  evaluateProduct,
  getCalledFunction,
  getGlobalPath,
  getStringLiteral,
  parseStatements,
} from './scriptSyntax';

export type ScriptNavigation = {
  /** The literal URL reference, or null if the script computes it or submits a form. */
  reference: string | null;
  delayMs: number;
};

// Excludes the properties that scripts mostly read, such as `location.hostname`.
const POSSIBLE_NAVIGATION =
  /location(?!\.(?:hash|host|origin|pathname|protocol|search))|\.submit\(|\bopen\(/;
const LOCATION_PROPERTIES = ['location', 'location.href'];
const LOCATION_METHODS = ['location.assign', 'location.replace'];
const SAME_WINDOW_TARGETS = ['_self', '_top', '_parent'];
const LOAD_HANDLER_PROPERTIES = ['onload', 'body.onload'];
const LOAD_EVENT_TYPES = ['load', 'DOMContentLoaded', 'pageshow'];
const JQUERY_READY_FUNCTIONS = ['$', 'jQuery', '$().ready', 'jQuery().ready'];
// Orders a callback after the code that registered it.
const MIN_CALLBACK_DELAY_MS = 1;
// `canExit` searches a statement again at each level, so deep nesting takes quadratic time.
const MAX_BLOCK_DEPTH = 16;

/** Returns the child nodes that run whenever `node` runs, so none of a branch, loop or function. */
function getUnconditionalChildren(node: AnyNode): (AnyNode | null | undefined)[] {
  switch (node.type) {
    case 'ExpressionStatement':
    case 'ChainExpression':
      return [node.expression];
    case 'SequenceExpression':
      return node.expressions;
    case 'AwaitExpression':
    case 'ReturnStatement':
    case 'UnaryExpression':
      return [node.argument];
    case 'LabeledStatement':
      return [node.body];
    case 'TryStatement':
      return [node.block, node.finalizer];
    case 'VariableDeclaration':
      return node.declarations;
    default:
      return [];
  }
}

/** Visits the code that runs on every load. `delayMs` is the time at which a node would run. */
class NavigationVisitor {
  readonly navigations: ScriptNavigation[] = [];
  private readonly valuesByName = new Map<string, AnyNode | null | undefined>();
  private readonly visitedFunctions = new Set<AnyNode>();
  private blockDepth = 0;

  visitStatements(statements: AnyNode[], delayMs: number): void {
    // A function can be called before its declaration.
    for (const statement of statements) {
      if (statement.type === 'FunctionDeclaration' && statement.id) {
        this.valuesByName.set(statement.id.name, statement);
      }
    }
    for (const statement of statements) {
      this.visitNode(statement, delayMs);
      if (canExit(statement)) {
        return;
      }
    }
  }

  private visitNode(node: AnyNode | null | undefined, delayMs: number): void {
    if (!node) {
      return;
    }
    switch (node.type) {
      case 'BlockStatement':
        this.visitBlock(node, delayMs);
        break;
      case 'VariableDeclarator':
        this.valuesByName.set(getGlobalPath(node.id), node.init);
        this.visitNode(node.init, delayMs);
        break;
      case 'AssignmentExpression':
        this.visitAssignment(node, delayMs);
        break;
      case 'CallExpression':
        this.visitCall(node, delayMs);
        break;
      default:
        getUnconditionalChildren(node).forEach((child) => this.visitNode(child, delayMs));
    }
  }

  private visitBlock({ body }: BlockStatement, delayMs: number): void {
    if (this.blockDepth < MAX_BLOCK_DEPTH) {
      this.blockDepth += 1;
      this.visitStatements(body, delayMs);
      this.blockDepth -= 1;
    }
  }

  private visitAssignment({ left, operator, right }: AssignmentExpression, delayMs: number): void {
    const path = getGlobalPath(left);
    if (LOCATION_PROPERTIES.includes(path)) {
      const reference = operator === '=' ? getStringLiteral(right) : null;
      this.navigations.push({ reference, delayMs });
    } else if (LOAD_HANDLER_PROPERTIES.includes(path)) {
      this.visitFunction(right, delayMs + MIN_CALLBACK_DELAY_MS);
    }
    this.visitNode(right, delayMs);
  }

  private visitCall(call: CallExpression, delayMs: number): void {
    const path = getGlobalPath(call.callee);
    const [firstArgument, secondArgument] = call.arguments;
    const firstString = getStringLiteral(firstArgument);
    const isSameWindowOpen =
      path === 'open' && SAME_WINDOW_TARGETS.includes(getStringLiteral(secondArgument) ?? '');
    if (LOCATION_METHODS.includes(path) || isSameWindowOpen) {
      this.navigations.push({ reference: firstString, delayMs });
    } else if (path.endsWith('.submit') && firstArgument === undefined) {
      this.navigations.push({ reference: null, delayMs });
    } else if (path === 'setTimeout') {
      this.visitTimer(call, delayMs);
    } else if (path === 'addEventListener' && LOAD_EVENT_TYPES.includes(firstString ?? '')) {
      this.visitFunction(secondArgument, delayMs + MIN_CALLBACK_DELAY_MS);
    } else if (JQUERY_READY_FUNCTIONS.includes(path)) {
      this.visitFunction(firstArgument, delayMs + MIN_CALLBACK_DELAY_MS);
    } else {
      this.visitFunction(getCalledFunction(call), delayMs);
    }
  }

  private visitTimer({ arguments: [handler, timeout] }: CallExpression, delayMs: number): void {
    const timeoutMs = Math.max(evaluateProduct(this.resolveName(timeout)), MIN_CALLBACK_DELAY_MS);
    const handlerSource = getStringLiteral(handler);
    if (handlerSource === null) {
      this.visitFunction(handler, delayMs + timeoutMs);
    } else {
      this.visitStatements(parseStatements(handlerSource), delayMs + timeoutMs);
    }
  }

  private visitFunction(reference: AnyNode | undefined, delayMs: number): void {
    const node = this.resolveName(reference);
    const isFunction =
      node?.type === 'FunctionDeclaration' ||
      node?.type === 'FunctionExpression' ||
      node?.type === 'ArrowFunctionExpression';
    if (isFunction && !this.visitedFunctions.has(node)) {
      this.visitedFunctions.add(node);
      this.visitNode(node.body, delayMs);
    }
  }

  private resolveName(node: AnyNode | undefined): AnyNode | null | undefined {
    return node?.type === 'Identifier' ? this.valuesByName.get(node.name) : node;
  }
}

function findNavigation(statements: AnyNode[]): ScriptNavigation | null {
  const visitor = new NavigationVisitor();
  try {
    visitor.visitStatements(statements, 0);
  } catch {
    // A deeply nested script can overflow the stack.
    return null;
  }

  // The earliest navigation unloads the page. Of simultaneous ones, the last cancels the others.
  const earliestDelayMs = Math.min(...visitor.navigations.map(({ delayMs }) => delayMs));
  const navigation = visitor.navigations
    .filter(({ delayMs }) => delayMs === earliestDelayMs)
    .at(-1);
  return navigation !== undefined && navigation.delayMs <= MAX_REDIRECT_DELAY_MS
    ? navigation
    : null;
}

/**
 * Finds the navigation that a page's `scripts` start on every load, by reading their syntax trees.
 * Nothing is executed. Returns null if there is none, or if it needs a condition or a user action.
 */
export async function findScriptNavigation(scripts: string[]): Promise<ScriptNavigation | null> {
  if (!scripts.some((script) => POSSIBLE_NAVIGATION.test(script))) {
    return null;
  }
  const statementLists: AnyNode[][] = [];
  for (const script of scripts) {
    statementLists.push(await runInTimeSlice(() => parseStatements(script)));
  }
  return runInTimeSlice(() => findNavigation(statementLists.flat()));
}
