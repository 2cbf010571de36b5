export const widget = {
  setPay: 'Open the app to set pay',
  expired: 'Open the app to refresh',
  nextWorkDay: 'Next work day',
};

export const countdown = {
  untilEnd: 'until off work',
  untilStart: 'until work',
};

export const liveCard = {
  title: 'Live card',
  description: 'Today’s pay on the lock screen while you work',
  hideOnBackground: 'Hide on background',
  hideOnBackgroundHint: 'Ends the card when you leave',
  blocked: {
    liveActivities: 'Enable Live Activities in system settings',
    notifications: 'Enable notifications in system settings',
  },
  blockedHint: 'The live card needs them',
  offer: {
    title: 'Put it on your lock screen',
    message:
      'A live card shows today’s pay while you work. Anyone who sees the screen can read it.',
    accept: 'Turn on',
    decline: 'No thanks',
    accepted: 'Live card is on',
  },
  earnedToday: 'earned today',
  asOf: 'as of {{time}}',
};
