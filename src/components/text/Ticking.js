import { useTick } from 'context/TickContext';

/** The changing part of a Text. A tick replaces this one string and re-renders nothing else. */
export function Ticking({ text }) {
  return useTick(text);
}
