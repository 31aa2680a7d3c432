import path from 'node:path';

import ts from 'typescript';

/** A key that a call of `t` can request. */
export interface KeyUse {
  /** With its namespace. `*` stands for a part whose type is not a union of literals. */
  readonly key: string;
  /** The values of the `context` option. */
  readonly contexts: readonly string[];
  /** With `returnObjects`, `key` names a group of messages. */
  readonly returnsObjects: boolean;
  readonly location: string;
}

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const SOURCE_DIRECTORIES = ['src', 'dev/inspect'];
const DEFAULT_NAMESPACE = 'common';

/** Finds the calls of `t` and `i18n.t`, and expands their dynamic keys with the type checker. */
export function listKeyUses(): KeyUse[] {
  const { config } = ts.readConfigFile(
    path.join(REPOSITORY_ROOT, 'tsconfig.json'),
    ts.sys.readFile,
  );
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    { ...config, include: SOURCE_DIRECTORIES },
    ts.sys,
    REPOSITORY_ROOT,
  );
  const program = ts.createProgram(fileNames, { ...options, types: [] });
  const checker = program.getTypeChecker();
  const uses: KeyUse[] = [];

  function visitNode(node: ts.Node): void {
    if (ts.isCallExpression(node) && /^(i18n\s*\.)?t$/.test(node.expression.getText())) {
      uses.push(...listCallUses(node, checker));
    }
    ts.forEachChild(node, visitNode);
  }

  for (const fileName of fileNames) visitNode(program.getSourceFile(fileName)!);
  return uses;
}

function listCallUses(call: ts.CallExpression, checker: ts.TypeChecker): KeyUse[] {
  const [keyArgument, options] = call.arguments;
  const [namespaces, hookOptions] = findHookCall(call.expression, checker)?.arguments ?? [];
  const firstNamespace =
    namespaces && ts.isArrayLiteralExpression(namespaces) ? namespaces.elements[0] : namespaces;
  const [namespace] = firstNamespace
    ? expandExpression(firstNamespace, checker)
    : [DEFAULT_NAMESPACE];
  const [keyPrefix] = expandOption(hookOptions, 'keyPrefix', checker);
  const prefix = `${namespace}:${keyPrefix ? `${keyPrefix}.` : ''}`;
  const contexts = expandOption(options, 'context', checker);
  const file = call.getSourceFile();
  const { line } = file.getLineAndCharacterOfPosition(call.getStart());
  const location = `${path.relative(REPOSITORY_ROOT, file.fileName)}:${line + 1}`;

  return expandExpression(keyArgument!, checker).map((key) => ({
    key: key.includes(':') ? key : prefix + key,
    contexts,
    returnsObjects: expandOption(options, 'returnObjects', checker).length > 0,
    location,
  }));
}

/** Returns the call in `const { t } = useTranslation(…)`, or null when `callee` is `i18n.t`. */
function findHookCall(callee: ts.Expression, checker: ts.TypeChecker): ts.CallExpression | null {
  if (!ts.isIdentifier(callee)) return null;
  const binding = checker.getSymbolAtLocation(callee)?.valueDeclaration;
  const initializer = ts.findAncestor(binding, ts.isVariableDeclaration)?.initializer;
  return initializer && ts.isCallExpression(initializer) ? initializer : null;
}

function expandOption(
  options: ts.Expression | undefined,
  name: string,
  checker: ts.TypeChecker,
): string[] {
  if (!options) return [];
  // The type of an object literal depends on the overloads of `t`, which are slow to resolve.
  if (ts.isObjectLiteralExpression(options)) {
    return options.properties.flatMap((property) => {
      if (ts.isSpreadAssignment(property)) return expandOption(property.expression, name, checker);
      if (property.name.getText() !== name) return [];
      return ts.isPropertyAssignment(property)
        ? expandExpression(property.initializer, checker)
        : expandType(checker.getTypeAtLocation(property.name));
    });
  }
  const property = checker.getTypeAtLocation(options).getProperty(name);
  return property ? expandType(checker.getTypeOfSymbol(property)) : [];
}

function expandExpression(node: ts.Expression, checker: ts.TypeChecker): string[] {
  if (ts.isStringLiteralLike(node)) return [node.text];
  if (ts.isConditionalExpression(node)) {
    return [node.whenTrue, node.whenFalse].flatMap((branch) => expandExpression(branch, checker));
  }
  if (ts.isArrayLiteralExpression(node)) {
    return node.elements.flatMap((element) => expandExpression(element, checker));
  }
  if (ts.isTemplateExpression(node)) {
    return joinAlternatives([
      [node.head.text],
      ...node.templateSpans.flatMap(({ expression, literal }) => [
        expandExpression(expression, checker),
        [literal.text],
      ]),
    ]);
  }
  const type = checker.getTypeAtLocation(node);
  return expandType(checker.getBaseConstraintOfType(type) ?? type);
}

function expandType(type: ts.Type): string[] {
  if (type.isUnion()) return type.types.flatMap(expandType);
  if (type.isStringLiteral() || type.isNumberLiteral()) return [String(type.value)];
  return type.flags & ts.TypeFlags.Undefined ? [] : ['*'];
}

/** Returns each concatenation of one alternative from each of `parts`. */
function joinAlternatives(parts: string[][]): string[] {
  return parts.reduce((heads, tails) => heads.flatMap((head) => tails.map((tail) => head + tail)));
}
