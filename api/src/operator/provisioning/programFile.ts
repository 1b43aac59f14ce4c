import { readFile, stat } from 'node:fs/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import * as jsonc from 'jsonc-parser';
import {
  OperatorError,
  ProgramRefused,
  refuseIfAny,
  showProblem,
  type Problem,
} from '../operatorError';

const MAX_FILE_MEGABYTES = 20;
const MAX_PROBLEMS_SHOWN = 20;

export interface ProgramSource {
  fileName: string;
  text: string;
}

function refusal(lines: string[]): OperatorError {
  return new OperatorError([...lines, 'Nothing was changed.'].join('\n'));
}

function placeOf({ fileName, text }: ProgramSource, offset: number): string {
  const lines = text.slice(0, offset).split(/\r\n|\r|\n/);
  return `${fileName}:${lines.length}:${(lines.at(-1) ?? '').length + 1}`;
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

function parseSource(source: ProgramSource): jsonc.Node {
  const errors: jsonc.ParseError[] = [];
  const tree = jsonc.parseTree(source.text, errors, { allowTrailingComma: true });
  const [first] = errors;
  if (tree && !first) return tree;
  const fault = first ? jsonc.printParseErrorCode(first.error) : 'Empty';
  const words = fault.replace(/\B[A-Z]/g, ' $&').toLowerCase();
  throw refusal([`${placeOf(source, first?.offset ?? 0)}: this is not valid JSON (${words})`]);
}

/** JSON lets a field be given twice, and would drop the first without a word. */
function repeatedFields(node: jsonc.Node): Problem[] {
  const children = node.children ?? [];
  const names = node.type === 'object' ? children.map((field) => field.children?.[0]?.value) : [];
  const repeated = names.filter((name, at) => names.indexOf(name) < at);
  return [
    ...repeated.map((name) => ({
      path: [...jsonc.getNodePath(node), name],
      message: 'is given twice',
    })),
    ...children.flatMap(repeatedFields),
  ];
}

/** A missing field has no place of its own, so the entry around it stands in. */
function offsetOf(tree: jsonc.Node, path: Problem['path']): number {
  return jsonc.findNodeAtLocation(tree, path)?.offset ?? offsetOf(tree, path.slice(0, -1));
}

/** Hands the file's content to `use`, and names the line of each problem that `use` refuses. */
export async function withProgramSource<Result>(
  source: ProgramSource,
  use: (draft: unknown) => Result | Promise<Result>,
): Promise<Result> {
  const tree = parseSource(source);
  try {
    refuseIfAny(repeatedFields(tree));
    return await use(jsonc.getNodeValue(tree));
  } catch (error) {
    if (!(error instanceof ProgramRefused)) throw error;
    const lines = error.problems
      .slice(0, MAX_PROBLEMS_SHOWN)
      .map(
        (problem) => `${placeOf(source, offsetOf(tree, problem.path))}: ${showProblem(problem)}`,
      );
    const unshown = error.problems.length - lines.length;
    throw refusal(unshown > 0 ? [...lines, `…and ${unshown} more.`] : lines);
  }
}
