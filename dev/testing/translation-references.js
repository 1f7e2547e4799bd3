// Finds the translation keys that the app's source names, without running it.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseSync, traverse } from '@babel/core';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PARSER_OPTIONS = { configFile: false, babelrc: false, parserOpts: { plugins: ['jsx'] } };

function readSources(directory, namePattern) {
  const absoluteDirectory = path.join(ROOT_DIRECTORY, directory);
  return readdirSync(absoluteDirectory, { recursive: true })
    .filter((name) => namePattern.test(name))
    .map((name) => readFileSync(path.join(absoluteDirectory, name), 'utf8'));
}

/** Returns the strings that the expression `node` can be, with `*` for a computed part. */
function listPatterns(node) {
  switch (node.type) {
    case 'StringLiteral':
      return [node.value];
    case 'TemplateLiteral':
      return [node.quasis.map(({ value }) => value.cooked).join('*')];
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(listPatterns);
    case 'ArrayExpression':
      return node.elements.flatMap(listPatterns);
    default:
      return ['*'];
  }
}

/** Returns the `keyPrefix` of the useTranslation call that declares `t` in `scope`, with its dot. */
function getKeyPrefix(scope) {
  const getInitializer = (name) => scope.getBinding(name)?.path.node.init;
  const argument = getInitializer('t')?.arguments?.[1];
  const options = argument?.type === 'Identifier' ? getInitializer(argument.name) : argument;
  const prefix = options?.properties.find(({ key }) => key.name === 'keyPrefix');
  return prefix ? `${listPatterns(prefix.value)[0]}.` : '';
}

/**
 * Returns `keyPatterns`, the keys passed to `t` or Trans, and `literals`, the values that their
 * computed parts can have: the app's strings and property names, and the server's strings.
 */
export function findTranslationReferences() {
  const keyPatterns = new Set();
  const serverSource = readSources('server/pipit', /\.py$/).join('\n');
  const literals = new Set(serverSource.match(/(?<=")\w+(?=")/g));
  const visitor = {
    StringLiteral: ({ node }) => void literals.add(node.value),
    ObjectProperty: ({ node }) => void literals.add(node.key.name),
    JSXAttribute({ node }) {
      if (node.name.name === 'i18nKey') keyPatterns.add(node.value.value);
    },
    CallExpression({ node, scope }) {
      if ((node.callee.property ?? node.callee).name !== 't') return;
      const prefix = getKeyPrefix(scope);
      for (const pattern of listPatterns(node.arguments[0])) keyPatterns.add(prefix + pattern);
    },
  };
  for (const directory of ['client/app', 'client/src']) {
    for (const source of readSources(directory, /(?<!\.test)\.js$/)) {
      traverse(parseSync(source, PARSER_OPTIONS), visitor);
    }
  }
  return { keyPatterns: [...keyPatterns], literals };
}
