import { OFFICE_HOURS } from './plan';
import { createSegment } from './segments';

const DAY = [createSegment('08:00', '20:00')];
const NIGHT = [createSegment('20:00', '08:00')];
const ROUND_THE_CLOCK = [createSegment('08:00', '08:00')];
const OFF = [];

/** Shift work carries on through public holidays. The others start from the user's usual hours. */
export const rotationPresets = (usualHours = OFFICE_HOURS) => [
  {
    name: 'alternatingWeeks',
    isShiftWork: false,
    days: [...Array(6).fill(usualHours), OFF, ...Array(5).fill(usualHours), OFF, OFF],
  },
  { name: 'dayNight', isShiftWork: true, days: [DAY, NIGHT, OFF, OFF] },
  { name: 'fourOnTwoOff', isShiftWork: true, days: [DAY, DAY, DAY, DAY, OFF, OFF] },
  { name: 'roundTheClock', isShiftWork: true, days: [ROUND_THE_CLOCK, OFF, OFF] },
  { name: 'blank', isShiftWork: false, days: [usualHours, OFF] },
];
