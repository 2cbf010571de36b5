import { answerCase } from '../../dev/replay/answer';
import calendars from '../fixtures/cases/calendars.json';
import weekly from '../fixtures/cases/weekly.json';

test.each([...weekly, ...calendars])('$name', (example) => {
  const checks = example.checks.map(({ expect: _, ...question }) => question);
  expect(answerCase({ ...example, checks })).toEqual(example);
});
