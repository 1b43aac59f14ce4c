import { readFile, stat } from 'node:fs/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import * as jsonc from 'jsonc-parser';
import { MAX_PROBLEMS_SHOWN, OperatorError, ProgramRefused, showProblem } from '../operatorError';
import type { Problem } from '../operatorError';
import { checkProgram, type Program } from './programFileChecks';

const MAX_FILE_MEGABYTES = 20;
// Far above what a program of that size has, and low enough to bound the memory that any file takes.
const MAX_DEPTH = 8;
const MAX_FIELDS = 100;
const MAX_VALUES = 2_000_000;
/** Of spaces, or of escapes in one text, which the library gathers a character at a time. */
const LONG_RUN = /(?<![ \t])[ \t]{10000}|(?<!\\)"(?:[^"\\\n]*\\.){10000}/;
const JSON_OPTIONS = { allowTrailingComma: true };

export interface ProgramSource {
  fileName: string;
  text: string;
}

function refusal(lines: string[]): OperatorError {
  return new OperatorError([...lines, 'Nothing was changed.'].join('\n'));
}

function placeOf({ fileName, text }: ProgramSource, offset: number): string {
  let [line, lineStart] = [1, 0];
  for (const { index, 0: lineEnd } of text.slice(0, offset).matchAll(/\r\n?|\n/g)) {
    [line, lineStart] = [line + 1, index + lineEnd.length];
  }
  return `${fileName}:${line}:${offset - lineStart + 1}`;
}

export async function readProgramSource(fileName: string): Promise<ProgramSource> {
  if ((await stat(fileName)).size > MAX_FILE_MEGABYTES * 2 ** 20) {
    throw refusal([`${fileName} is over ${MAX_FILE_MEGABYTES} MB. Split its guests over files.`]);
  }
  const source = { fileName, text: legacyHookDecode(await readFile(fileName)) };
  const undecoded = source.text.search(/[\ufffd\0]/);
  if (undecoded === -1) return source;
  throw refusal([`${placeOf(source, undecoded)}: this is not UTF-8. Save the file as UTF-8.`]);
}

/** Builds the value as it is read: the library's tree takes fifty times the file's size. */
function parseSource(source: ProgramSource): unknown {
  const open: { values: unknown[]; names: string[] }[] = [{ values: [], names: [] }];
  const innermost = (): (typeof open)[number] => open.at(-1) as (typeof open)[number];
  let valueCount = 0;
  function refuse(offset: number, fault: string): never {
    throw refusal([`${placeOf(source, offset)}: ${fault}`]);
  }
  function add(value: unknown, offset: number): void {
    if (++valueCount > MAX_VALUES) refuse(offset, 'the file has too many values. Split it.');
    innermost().values.push(value);
  }
  function begin(offset: number): void {
    if (open.push({ values: [], names: [] }) > MAX_DEPTH)
      refuse(offset, 'this is nested too deeply');
  }
  const end =
    (build: (values: unknown[], names: string[]) => unknown) =>
    (offset: number): void => {
      const { values, names } = innermost();
      open.pop();
      add(build(values, names), offset);
    };
  const visitor: jsonc.JSONVisitor = {
    onLiteralValue: add,
    onArrayBegin: begin,
    onObjectBegin: begin,
    onArrayEnd: end((values) => values.slice()),
    onObjectEnd: end((values, names) =>
      Object.fromEntries(names.map((name, at) => [name, values[at]])),
    ),
    onObjectProperty(name, offset, _length, _line, _column, path) {
      const { names } = innermost();
      // JSON lets a field be given twice, and would drop the first without a word.
      if (names.includes(name)) {
        refuse(offset, showProblem({ path: [...path(), name], message: 'is given twice' }));
      }
      if (names.push(name) > MAX_FIELDS) {
        refuse(
          offset,
          showProblem({ path: path(), message: 'has too many fields; a list goes in [ ]' }),
        );
      }
    },
    onError(code, offset) {
      const words = jsonc.printParseErrorCode(code).replace(/\B[A-Z]/g, ' $&');
      refuse(offset, `this is not valid JSON (${words.toLowerCase()})`);
    },
  };
  const longRun = source.text.search(LONG_RUN);
  if (longRun !== -1) refuse(longRun, 'this is too long to be part of a program');
  jsonc.visit(source.text, visitor, JSON_OPTIONS);
  return innermost().values[0];
}

/** A missing field has no place of its own, so the innermost entry around it stands in. */
function offsetsOf(source: ProgramSource, problems: Problem[]): number[] {
  const offsets = problems.map(() => 0);
  const note = (offset: number, here: jsonc.JSONPath): void =>
    problems.forEach(({ path }, at) => {
      if (here.every((step, depth) => step === path[depth])) offsets[at] = offset;
    });
  const visitor: jsonc.JSONVisitor = {
    onObjectBegin: (offset, _length, _line, _column, path) => note(offset, path()),
    onArrayBegin: (offset, _length, _line, _column, path) => note(offset, path()),
    onLiteralValue: (_value, offset, _length, _line, _column, path) => note(offset, path()),
  };
  jsonc.visit(source.text, visitor, JSON_OPTIONS);
  return offsets;
}

/** Hands the checked program to `use`, and names the line of each problem found here or there. */
export async function withProgramSource<Result>(
  source: ProgramSource,
  use: (program: Program) => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await use(checkProgram(parseSource(source)));
  } catch (error) {
    if (!(error instanceof ProgramRefused)) throw error;
    const shown = error.problems.slice(0, MAX_PROBLEMS_SHOWN);
    const offsets = offsetsOf(source, shown);
    const lines = shown.map(
      (each, at) => `${placeOf(source, offsets[at] ?? 0)}: ${showProblem(each)}`,
    );
    throw refusal(error.problems.length > shown.length ? [...lines, '…and more.'] : lines);
  }
}
