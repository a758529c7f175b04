import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { twFor } from '../packages/ui/src/theme/tailwind';

const SOURCE_DIRECTORIES = ['apps/mobile/src', 'packages/ui/src', 'dev/phone'];

function parseSourceFiles(directory: string): ts.SourceFile[] {
  const root = path.join(__dirname, '..', directory);
  return readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) =>
      ts.createSourceFile(
        fileName,
        readFileSync(path.join(root, fileName), 'utf8'),
        ts.ScriptTarget.Latest,
        true
      )
    );
}

/** Returns the string values of `node`, skipping conditions and call arguments. */
function collectStringValues(node: ts.Node | undefined): string[] {
  if (!node) return [];
  if (ts.isStringLiteralLike(node)) return [node.text];
  if (ts.isJsxExpression(node)) return collectStringValues(node.expression);
  if (ts.isConditionalExpression(node)) {
    return [node.whenTrue, node.whenFalse].flatMap(collectStringValues);
  }
  if (ts.isTemplateExpression(node)) {
    const { head, templateSpans } = node;
    return [
      [head.text, ...templateSpans.map((span) => span.literal.text)].join('$'),
      ...templateSpans.flatMap((span) => collectStringValues(span.expression)),
    ];
  }
  if (ts.isObjectLiteralExpression(node)) {
    return node.properties
      .filter(ts.isPropertyAssignment)
      .flatMap((property) => collectStringValues(property.initializer));
  }
  return [];
}

/** Returns the expression that holds classes: of `tw=`, `tw()` or `cva()`. */
function getClassExpression(node: ts.Node): ts.Node | undefined {
  if (ts.isJsxAttribute(node) && node.name.getText() === 'tw') {
    return node.initializer;
  }
  if (
    ts.isCallExpression(node) &&
    ['tw', 'cva'].includes(node.expression.getText())
  ) {
    return node.arguments[0];
  }
  if (
    ts.isPropertyAssignment(node) &&
    ['variants', 'className'].includes(node.name.getText())
  ) {
    return node.initializer;
  }
}

function collectClassNames(): string[] {
  const classLists: string[] = [];
  const visitNode = (node: ts.Node) => {
    classLists.push(...collectStringValues(getClassExpression(node)));
    node.forEachChild(visitNode);
  };
  SOURCE_DIRECTORIES.flatMap(parseSourceFiles).forEach(visitNode);
  const classNames = classLists
    .flatMap((classList) => classList.split(/\s+/))
    .filter((className) => className !== '' && !className.includes('$'));
  return [...new Set(classNames)];
}

test('every Tailwind class in the source resolves to a style', () => {
  const tw = twFor('light');
  const classNames = collectClassNames();

  expect(classNames).toContain('bg-accent');
  expect(
    classNames.filter((className) => Object.keys(tw(className)).length === 0)
  ).toEqual([]);
});
