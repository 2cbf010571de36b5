import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { answerCase } from './answer';
import { validateCases } from './validate';

function replayFile(filePath) {
  if (!filePath) throw new Error('Missing FILE argument. Usage: npm run -s replay -- FILE');

  // npm runs scripts from the project's root, and INIT_CWD is where the command was typed.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', filePath));
  const cases = JSON.parse(new TextDecoder().decode(bytes));
  validateCases(cases);
  return cases.map(answerCase);
}

try {
  console.log(JSON.stringify(replayFile(process.argv[2]), null, 2));
} catch (error) {
  console.error(`replay: ${error.message}`);
  process.exitCode = 1;
}
