import ts from 'typescript';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const TRANSLATE_FUNCTION = /(^|\.)(t|say)$|^getTranslator\(/;
/** Stands for a computed segment of a key, such as a `${…}`. */
const WILDCARD = '*';

/** Returns each string's `namespace:path`. An array and a set of plural forms count as one string. */
function listKeys(resources: object): string[] {
  const listPaths = (value: unknown, path: string): string[] =>
    typeof value === 'string' || Array.isArray(value)
      ? [path.replace(PLURAL_SUFFIX, '')]
      : Object.entries(value).flatMap(([name, child]) => listPaths(child, `${path}.${name}`));
  const paths = Object.entries(resources).flatMap(([name, value]) => listPaths(value, name));
  return [...new Set(paths.map((path) => path.replace('.', ':')))];
}

function listNodes(node: ts.Node, nodes: ts.Node[] = []): ts.Node[] {
  nodes.push(node);
  node.forEachChild((child) => void listNodes(child, nodes));
  return nodes;
}

/** Returns the keys that `node` can evaluate to. A variable can hold any string literal of `file`. */
function listPatterns(node: ts.Expression, file: ts.SourceFile): string[] {
  if (ts.isConditionalExpression(node))
    return [node.whenTrue, node.whenFalse].flatMap((branch) => listPatterns(branch, file));
  if (ts.isTemplateExpression(node)) {
    const parts = [node.head, ...node.templateSpans.map(({ literal }) => literal)];
    return [parts.map(({ text }) => text).join(WILDCARD)];
  }
  const candidates = ts.isStringLiteralLike(node) ? [node] : listNodes(file);
  return candidates
    .filter(ts.isStringLiteralLike)
    .map(({ text }) => text)
    .filter((text) => /^[\w.:]+$/.test(text));
}

/** Returns the prefixes that the `t` functions of `source` add to a key without a namespace. */
function listKeyPrefixes(source: string): string[] {
  const matches = source.matchAll(
    /(?:useTranslation\(|TFunction<|\bns=)\[?\s*['"](\w+)['"](?:, \{ keyPrefix: '([\w.]+)')?/g,
  );
  const prefixes = [...matches].map(([, namespace, keyPrefix]) =>
    keyPrefix ? `${namespace}:${keyPrefix}.` : `${namespace}:`,
  );
  if (/useTranslation\(\)|: TFunction[^<]|i18n\.t\(/.test(source)) prefixes.push('common:');
  if (/useTranslation\(\w/.test(source)) prefixes.push(`${WILDCARD}:`);
  return prefixes;
}

/** The result's groups capture the wildcards. With `includesChildren` it also matches nested keys. */
function createKeyMatcher(pattern: string, includesChildren = false): RegExp {
  const expression = pattern.replaceAll('.', '\\.').replaceAll(WILDCARD, '(\\w+)');
  return new RegExp(`^${expression}${includesChildren ? '\\b' : '$'}`);
}

function listCallMatchers(call: ts.CallExpression, file: ts.SourceFile): RegExp[] {
  const [keyArgument, options] = call.arguments;
  if (!keyArgument || !TRANSLATE_FUNCTION.test(call.expression.getText(file))) return [];
  return listPatterns(keyArgument, file)
    .flatMap((pattern) =>
      pattern.includes(':')
        ? pattern
        : listKeyPrefixes(file.text).map((prefix) => prefix + pattern),
    )
    .map((pattern) => createKeyMatcher(pattern, options?.getText(file).includes('returnObjects')));
}

/** Returns a matcher for each key that a string of `resources` nests with `$t(namespace:key)`. */
function listNestingMatchers(resources: object): RegExp[] {
  return [...JSON.stringify(resources).matchAll(/\$t\(([^,)]+)/g)].map(([, key]) =>
    createKeyMatcher(key.replace(/\{\{\w+\}\}/g, WILDCARD)),
  );
}

/**
 * Returns the keys of `resources` that no translate call in `sources` can request. A computed segment
 * of a key counts as used if it is a string literal or a property name anywhere in `sources`.
 */
export function findUnusedKeys(resources: object, sources: Record<string, string>): string[] {
  const matchers = listNestingMatchers(resources);
  const names = new Set<string>();
  for (const [path, source] of Object.entries(sources)) {
    const file = ts.createSourceFile(path, source, ts.ScriptTarget.Latest);
    for (const node of listNodes(file)) {
      if (ts.isCallExpression(node)) matchers.push(...listCallMatchers(node, file));
      else if (ts.isStringLiteralLike(node)) names.add(node.text);
      else if (ts.isPropertyAssignment(node) || ts.isPropertySignature(node))
        names.add(node.name.getText(file));
    }
  }
  const isUsed = (key: string) =>
    matchers.some((matcher) => {
      const computedSegments = matcher.exec(key)?.slice(1);
      return computedSegments?.every((segment) => names.has(segment));
    });
  return listKeys(resources).filter((key) => !isUsed(key));
}
