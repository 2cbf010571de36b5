export const schedule = {
  title: 'Schedule',
  kinds: { week: 'Every week', rotation: 'Rotation' },
  save: { week: 'Use this week', rotation: 'Save rotation' },
  rotationKept: 'You are on a rotation now. It is kept if you switch to this week.',
  dayNumber: 'Day {{number}}',
  rotationOf: '{{days}}-day rotation',
  fromTo: '{{first}} to {{last}}',
  noWorkDays: 'No work days',
  hoursVary: 'Hours vary by day',
  inSegments: '{{range}} · {{count}} segments',
  workDays_one: 'work day',
  workDays_other: 'work days',
  paidPer: { week: 'paid a week', rotation: 'paid a cycle' },
};

export const rotation = {
  startFrom: 'Start from',
  presets: {
    alternatingWeeks: { name: 'Alternating weeks', hint: 'Six days one week, five the next' },
    dayNight: { name: 'Day, night, off, off', hint: 'Two 12-hour shifts in four days' },
    fourOnTwoOff: { name: 'Four on, two off', hint: 'Four day shifts in six days' },
    roundTheClock: { name: '24 on, 48 off', hint: 'One full day in three' },
    blank: { name: 'My own', hint: 'Any cycle of 2 to 84 days' },
  },
  replaceQuestion: {
    title: 'Replace your days?',
    message: 'The days you have edited here will be replaced.',
    confirmLabel: 'Replace',
  },
  cycle: 'The cycle',
  length: 'Days in the cycle',
  lineUp: 'Line it up',
  today: 'Today, {{date}}, is day',
  thisWeek: 'This week',
  weekOf_one: 'This week has {{count}} work day',
  weekOf_other: 'This week has {{count}} work days',
  preview: 'Next two weeks',
  holidaysOff: 'Shifts usually carry on through public holidays, so those are turned off.',
};

export const day = {
  work: 'Work',
  unpaid: 'Unpaid',
  lunch: 'Lunch',
  segment: 'Segment {{number}}',
  start: 'Start',
  end: 'End',
  startsNextDay: 'Starts the next day',
  endsNextDay: 'Ends the next day',
  fullDay: '24-hour shift',
  makeFullDay: 'Make it a 24-hour shift',
  addSegment: 'Add segment',
  full: 'A day holds up to 6 segments.',
  restHint: 'Add a segment to make it a work day.',
  copy: { week: 'Copy to weekdays', rotation: 'Copy to other days' },
  confirmCopy: 'Copy',
  willCopy: 'These hours will also replace those of {{days}}.',
};

export const holidays = {
  title: 'China’s public holidays',
  on: 'Included through {{year}}',
  off: 'Not followed',
  missingYear:
    'Public holidays for {{year}} are not in this version, so that year follows your usual schedule. You can add them as date overrides.',
  names: {
    newYear: 'New Year',
    springFestival: 'Spring Festival',
    qingming: 'Qingming',
    labourDay: 'Labour Day',
    dragonBoat: 'Dragon Boat Festival',
    midAutumn: 'Mid-Autumn Festival',
    nationalDay: 'National Day',
  },
};

export const overrides = {
  title: 'Date overrides',
  hint: 'Holidays and make-up workdays',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  empty: {
    title: 'Nothing special this month',
    message: 'Tap a date to take it off, work it or change its hours.',
  },
  brief: { off: 'Off', makeUp: 'Work', ownHours: '{{hours, number(maximumFractionDigits: 1)}} h' },
  rows: {
    public: {
      holiday: { name: '{{holiday}}', origin: 'Public holiday' },
      makeUp: { name: 'Make-up workday', origin: '{{holiday}}' },
    },
    override: {
      holiday: { name: 'Holiday', origin: 'Added by you' },
      makeUp: { name: 'Make-up workday', origin: 'Added by you' },
      ownHours: { name: 'Own hours', origin: 'Added by you' },
    },
    pattern: { workday: { name: 'Workday', origin: 'Usual hours' } },
  },
  warnings: {
    empty: 'No hours: the day it copies is a rest day',
    cutShort: 'Cut short by the shift before it',
    swallowed: 'No hours left after the shift before it',
  },
  addTitle: 'Add a date',
  replaces: 'This replaces the override that the date already has.',
  type: 'Kind of day',
  types: { holiday: 'Holiday', workday: 'Workday' },
  hoursOf: 'Use the hours of',
  before: 'Now',
  after: 'After saving',
  effects: {
    monthly: 'On a monthly salary a work day is worth the same, however long it is.',
    hourly: 'Hourly pay follows the hours.',
  },
  delete: 'Delete override',
};
