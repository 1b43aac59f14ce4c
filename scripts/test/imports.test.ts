import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import ts from 'typescript';
import { expect, test } from 'vitest';

const ROOT = join(import.meta.dirname, '../..');

/** The project's own files that a file imports, types included. */
function importsOf(file: string) {
  return ts
    .preProcessFile(readFileSync(file, 'utf8'))
    .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
    .map(({ fileName }) => join(dirname(file), `${fileName}.ts`))
    .filter(existsSync);
}

test('no file of the rules, the decoder or the API comes to import itself', () => {
  const done = new Set<string>();
  const circles: string[][] = [];
  function follow(file: string, path: string[]) {
    if (path.includes(file)) circles.push(path.slice(path.indexOf(file)));
    else if (!done.has(file)) for (const next of importsOf(file)) follow(next, [...path, file]);
    done.add(file);
  }
  for (const folder of ['rules/src', 'decoder/src', 'api/src'].map((name) => join(ROOT, name))) {
    for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
      if (name.endsWith('.ts')) follow(join(folder, name), []);
    }
  }
  expect(done.size).toBeGreaterThan(100);
  expect(circles.map((files) => files.map((file) => relative(ROOT, file)))).toEqual([]);
});
