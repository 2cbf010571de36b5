/** The icon and tone that stand for a kind of date, wherever it is shown. */
export const DAY_LOOKS = {
  workday: { icon: 'briefcase-outline', tone: 'primary' },
  rest: { icon: 'leaf-outline', tone: 'off' },
  holiday: { icon: 'leaf-outline', tone: 'rest' },
  makeUp: { icon: 'briefcase-outline', tone: 'lunch' },
  ownHours: { icon: 'time-outline', tone: 'primary' },
};
