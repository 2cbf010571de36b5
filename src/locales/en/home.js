export const onboarding = {
  headline: 'Watch your pay land, second by second.',
  promise: 'No account. Nothing leaves this phone.',
  finish: 'Start earning',
  skip: 'Skip for now',
};

export const home = {
  greetings: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
    night: 'Up late',
    nightShift: 'Night shift',
  },
  earnedToday: 'Earned today',
  spokenAmount: 'Earned today, {{amount}}',
  spokenHint: 'Shows what that buys',
  everySecond: '+{{amount}} every second',
  pausedUntil: 'Paused until {{time}}',
  startsAt: 'Starts at {{time}}',
  dayDone: 'All of today’s pay is in',
  resting: 'Enjoy your day off',
  onHoliday: 'A public holiday. Enjoy it',
  done: 'done',
  progress: 'Today’s work done',
  offWorkIn: 'Off work in',
  workStartsIn: 'Work starts in',
  noWorkAhead: 'No work in the coming year',
  openSchedule: 'Set your hours in Schedule',
  setPay: 'Set your pay',
  setPayHint: 'Then watch it grow here',
  shiftOf: '{{weekday}}’s shift',
  changeToday: 'Change today',
  noHours: 'No work',
  lastShift: 'Last shift {{amount}}, ended {{time}}',
  nextDays: 'Next 7 days',
  slackingFor: 'Slacking for {{time}}',
  soFar: '{{amount}} so far',
  tiles: {
    slack: 'Slack',
    equivalents: 'Equivalents',
    compare: 'Compare',
    calculator: 'Calculator',
  },
};

export const reasons = {
  week: 'Weekly schedule',
  rotation: 'Day {{number}} of {{length}}',
  holiday: '{{holiday}}',
  workday: '{{holiday}} make-up day',
  override: 'Changed by you',
};
