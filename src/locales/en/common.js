export const common = {
  appName: 'Fenfall',
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  comma: ', ',
  decrease: '{{label}}: one less',
  increase: '{{label}}: one more',
  delete: 'Delete',
  deleted: 'Deleted',
  deleteNamed: 'Delete {{name}}',
  deleteQuestion: 'Delete {{name}}?',
  deleteWarning: 'This cannot be undone.',
  done: 'Done',
  edit: 'Edit',
  hideAmounts: 'Hide amounts',
  showAmounts: 'Show amounts',
  save: 'Save',
  saved: 'Saved',
  notSaved: 'That could not be saved. Please try again.',
  tryAgain: 'Try again',
  discard: {
    title: 'Discard your changes?',
    message: 'What you changed here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
};

export const states = {
  working: 'Working',
  lunch: 'Lunch break',
  off: 'Off work',
  rest: 'Rest day',
};

export const time = {
  weekdays: {
    long: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
    short: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    column: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  },
  months: {
    long: [
      'January',
      'February',
      'March',
      'April',
      'May',
      'June',
      'July',
      'August',
      'September',
      'October',
      'November',
      'December',
    ],
    short: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
  },
  dates: {
    full: '{{weekday}} {{day}} {{month}} {{year}}',
    long: '{{weekday}}, {{day}} {{month}}',
    medium: '{{weekday}} {{day}} {{month}}',
    short: '{{day}} {{month}}',
    month: '{{month}} {{year}}',
    rangeStart: '{{day}}',
    rangeEnd: '{{day}} {{month}}',
  },
  yesterday: 'Yesterday',
  today: 'Today',
  tomorrow: 'Tomorrow',
  moment: '{{day}}, {{time}}',
  daysClock: '{{days}} d {{clock}}',
  hoursMinutes: '{{hours}} h {{minutes}} min',
  hours: '{{hours}} h',
  minutes: '{{minutes}} min',
  seconds: '{{seconds}} s',
  paid: '{{duration}} paid',
};

export const invalid = {
  empty: 'Enter a number.',
  notANumber: 'Use digits only, such as 1250.50.',
  negative: 'This cannot be negative.',
  separators: 'Check the points and commas. Write it like 1,250.50.',
  ambiguous: 'That could mean thousands or decimals. Write it like 21750 or 21.75.',
  tooPrecise: 'Use at most two decimals.',
  tooManyDigits: 'That is too long to be a number.',
  notWhole: 'Use a whole number.',
  outOfRange: 'Enter a number from {{min, number}} to {{max, number}}.',
  noName: 'Enter a name.',
  nameTooLong: 'Use at most {{max}} characters.',
  notOneSymbol: 'Pick or type one emoji.',
};

export const problems = {
  saveFailed: 'That could not be saved. Your entries are still here, so please try again.',
  overlapTitle: 'Segments overlap',
  overlap: 'The marked segments cover the same time. Only a lunch can sit inside work.',
  noLength: 'The marked segment starts and ends at the same time.',
  collision:
    '{{earlier.name}} runs until {{earlier.time}} the next day, but {{later.name}} starts at {{later.time}}.',
  startsNextDay: 'The first segment must start on the day itself. Turn off its +1.',
  pastSecondMidnight: 'A segment marked +1 must end by midnight.',
  tooManySegments: 'A day holds up to 6 segments, and a lunch inside work splits that work in two.',
  emptyWorkday: 'A workday needs hours. Choose a day that has some, or add a segment.',
  tooManyOverrides: 'You have reached the limit of {{max, number}} overrides. Delete one first.',
  listFull: 'The list is full at {{max}}. Delete one to add another.',
};

export const trouble = {
  failed: {
    title: 'Your data could not be opened',
    message: 'Nothing has been changed. If trying again does not help, you can start afresh.',
  },
  tooNew: {
    title: 'Update Fenfall to continue',
    message: 'Your data was saved by a newer version. It has been left exactly as it is.',
  },
  crashed: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your saved data is safe.',
  },
  reset: 'Reset data',
};
