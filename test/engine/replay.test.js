import { execSync } from 'node:child_process';

import { validateCases } from '../../dev/replay/validate';
import calendarCases from '../fixtures/cases/calendars.json';

test('npm run replay prints each check with its expected result', () => {
  const output = execSync('npm run -s replay -- test/fixtures/cases/calendars.json');
  expect(JSON.parse(output)).toEqual(calendarCases);
});

test('npm run replay fails on JSON that is not a list of cases', () => {
  const runReplay = () => execSync('npm run -s replay -- package.json', { stdio: 'pipe' });
  expect(runReplay).toThrow('expected array, received object');
});

test.each([
  ['plan.overrides[0].date', { overrides: [{ date: '08/02/2027', type: 'holiday' }] }],
  ['plan.pay.amount', { pay: { mode: 'monthly', amount: null } }],
  [
    'plan.rotation.days[0][0].start',
    { rotation: { anchor: '2027-01-11', days: [[{ start: '9:00', end: '18:00' }], []] } },
  ],
])('an invalid %s is rejected with its path', (expectedPath, invalidFields) => {
  const [validCase] = calendarCases;
  const invalidCase = { ...validCase, plan: { ...validCase.plan, ...invalidFields } };
  expect(() => validateCases([invalidCase])).toThrow(expectedPath);
});
