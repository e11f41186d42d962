import { format } from 'node:util';

let consoleMessages = [];

for (const methodName of ['log', 'info', 'warn', 'error']) {
  console[methodName] = (...values) => consoleMessages.push(format(...values));
}

afterEach(() => {
  const output = consoleMessages.join('\n');
  consoleMessages = [];
  if (output !== '') {
    throw new Error(`Unexpected console output:\n${output}`);
  }
});
