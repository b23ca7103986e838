import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import ts from 'typescript';

const ROOT = join(__dirname, '../..');
const SOURCES = ['apps/mobile', 'packages/backend', 'packages/records', 'packages/rules', 'packages/widgets'];

export interface Use {
  message: string;
  place: string;
  /** The names of the values that the call gives. Null where they cannot be read there, as for a lone `msg`. */
  supplied: string[] | null;
}

const nameOf = (call: ts.CallExpression) => call.expression.getText();

function messagesIn(node?: ts.Node): string[] {
  if (!node) return [];
  if (ts.isStringLiteralLike(node)) return [node.text];
  if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse].flatMap(messagesIn);
  if (!ts.isCallExpression(node) || nameOf(node) !== 'msg') return [];
  const context = messagesIn(node.arguments[1]);
  return messagesIn(node.arguments[0]).map((words) => [words, ...context].join('|'));
}

function namesIn(values?: ts.Node) {
  if (!values) return [];
  if (!ts.isObjectLiteralExpression(values) || values.properties.some(ts.isSpreadAssignment)) return null;
  return values.properties.map(({ name }) => name.getText());
}

function usesAt(call: ts.CallExpression) {
  if (nameOf(call) === 'msg') return messagesIn(call).map((message) => ({ message, supplied: null }));
  if (!['t', 'translate'].includes(nameOf(call))) return [];
  const [words, values] = call.arguments.slice(nameOf(call) === 'translate' ? 1 : 0);
  return messagesIn(words).map((message) => ({ message, supplied: namesIn(values) }));
}

function usesIn(file: string) {
  const uses: Use[] = [];
  const visit = (node: ts.Node) => {
    if (ts.isCallExpression(node)) uses.push(...usesAt(node).map((use) => ({ ...use, place: relative(ROOT, file) })));
    ts.forEachChild(node, visit);
  };
  visit(ts.createSourceFile(file, readFileSync(file, 'utf8'), ts.ScriptTarget.Latest, true));
  return uses;
}

/** Every message that the app's source gives to `t`, `msg` or `translate`. */
export const sourceMessages = () =>
  SOURCES.map((folder) => join(ROOT, folder, 'src'))
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, String(name))))
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap(usesIn);
