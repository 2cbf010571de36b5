import { execSync } from 'node:child_process';

import { answerCase } from '../../dev/replay/answer';
import calendars from '../fixtures/cases/calendars.json';
import weekly from '../fixtures/cases/weekly.json';

test.each([...weekly, ...calendars])('$name', (example) => {
  const checks = example.checks.map(({ expect: _, ...question }) => question);
  expect(answerCase({ ...example, checks })).toEqual(example);
});

describe('npm run replay', () => {
  const replay = (file) => execSync(`npm run -s replay -- ${file}`, { stdio: 'pipe' });

  test('prints the cases with their answers as JSON', () => {
    expect(JSON.parse(replay('test/fixtures/cases/weekly.json'))).toEqual(weekly);
  });

  test('says what is wrong with a file that holds something else', () => {
    expect(() => replay('package.json')).toThrow('package.json must hold a list of');
  });
});
