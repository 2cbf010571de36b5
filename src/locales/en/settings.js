export const pay = {
  title: 'Pay',
  mode: 'How you are paid',
  modes: { monthly: 'Monthly salary', hourly: 'Hourly rate' },
  amounts: { monthly: 'Pay a month', hourly: 'Pay an hour' },
  summary: { monthly: '{{amount}} a month', hourly: '{{amount}} an hour' },
  notSet: 'Not set yet',
  rates: { daily: 'a day', hourly: 'an hour', perSecond: 'a second' },
  aDay: '{{amount}} a day',
  nextWorkDay: 'On your next work day, {{date}}',
  basis: {
    title: 'A day’s share of your salary',
    standard: 'Standard month',
    schedule: 'By my schedule',
    days: '{{days, number(maximumFractionDigits: 2)}} paid days a month',
  },
};

export const settings = {
  title: 'Settings',
  work: 'Work',
  privacy: 'Privacy and lock screen',
  feel: 'Feel',
  privacyDefault: 'Hide amounts at launch',
  haptics: 'Haptics',
  animations: 'Animations',
  reset: 'Reset all data',
  resetQuestion: {
    title: 'Reset all data?',
    message:
      'Your pay, schedule, history and settings will be deleted from this phone. This cannot be undone.',
    confirmLabel: 'Reset',
  },
};
