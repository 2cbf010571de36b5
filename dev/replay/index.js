import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { answerCase } from './answer';

function replay(file) {
  if (!file) throw new Error('name a file of cases: npm run -s replay -- FILE');

  // npm runs scripts from the project's root, and INIT_CWD is where the command was typed.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', file));
  const cases = JSON.parse(new TextDecoder().decode(bytes));
  const isCase = (entry) => entry?.zone && entry.plan?.pay && entry.plan.week && entry.checks;
  if (!Array.isArray(cases) || !cases.every(isCase)) {
    throw new Error(`${file} must hold a list of { zone, plan: { pay, week }, checks }`);
  }
  return cases.map(answerCase);
}

try {
  console.log(JSON.stringify(replay(process.argv[2]), null, 2));
} catch (error) {
  console.error(`replay: ${error.message}`);
  process.exitCode = 1;
}
