import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { DOMParser, onWarningStopParsing, type Element } from '@xmldom/xmldom';
import { PROJECT } from '../bundler/paths';

export const APP = join(PROJECT, 'frontend');
export const PACKAGES = join(PROJECT, 'node_modules');
export const OUTPUT = join(PROJECT, '.cache/phone');

export const readText = (path: string): string => readFileSync(path, 'utf8');
export const readJson = <Value>(path: string): Value => JSON.parse(readText(path)) as Value;

/** Every element of an XML file. Throws if it is not well formed. */
export function readXml(path: string): Element[] {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  try {
    return [...parser.parseFromString(readText(path), 'text/xml').getElementsByTagName('*')];
  } catch (cause) {
    throw new Error(`${relative(PROJECT, path)} is not well-formed XML.`, { cause });
  }
}

export function filesIn(folder: string, pattern: RegExp): string[] {
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  return names.filter((name) => pattern.test(name)).map((name) => join(folder, name));
}

/** The first group of each match. */
export function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, captured = '']) => captured);
}

export function missingFiles(paths: string[]): string[] {
  const missing = [...new Set(paths)].filter((path) => !existsSync(path));
  return missing.map((path) => `${relative(PROJECT, path)} is named but does not exist.`);
}

/** Runs a tool in the app's folder, as Xcode and Gradle do, and returns what it printed. */
export async function run(tool: string, args: string[], settings = {}): Promise<string> {
  const options = { cwd: APP, env: { ...process.env, ...settings }, maxBuffer: Infinity };
  return (await promisify(execFile)(tool, args, options)).stdout;
}

export function runScript(script: string, args: string[], settings = {}): Promise<string> {
  return run(process.execPath, [join(PACKAGES, script), ...args], settings);
}
