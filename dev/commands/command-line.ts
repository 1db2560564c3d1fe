import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

/** npm runs scripts in the project root, but `path` is relative to where npm was invoked. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

export function readJsonFile(path: string): unknown {
  const bytes = readFileSync(resolveArgumentPath(path));
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new Error(`${path} is not valid UTF-8 JSON: ${(error as Error).message}`);
  }
}

/** Runs `command`, and reports an error on standard error with exit code 1. */
export function runCommand(command: () => void): void {
  try {
    command();
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
}
