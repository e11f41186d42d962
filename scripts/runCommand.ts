import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');

/** Runs `command` in the project directory and resolves with its standard output. */
export async function runCommand(command: string, commandArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
  return stdout;
}

export function runNodeScript(moduleName: string, scriptArguments: string[]): Promise<string> {
  return runCommand(process.execPath, [require.resolve(moduleName), ...scriptArguments]);
}
