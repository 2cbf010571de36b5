// Every change to the stored data, for `store.commit`: each writes, and returns the new state.

import { withOverride } from 'engine/schedule/plan';
import { defaultEquivalents } from 'engine/tools/equivalents';
import { defaultFigures } from 'engine/tools/figures';

export const setPay = (pay) => async (tables) => {
  await tables.savePay(pay);
  return { pay };
};

export const setSchedule = (schedule) => async (tables) => {
  await tables.saveSchedule(schedule);
  return { schedule };
};

export const setOverride = (override) => async (tables, state) => {
  await tables.saveOverride(override);
  return { overrides: withOverride(state.overrides, override) };
};

export const removeOverride = (date) => async (tables, state) => {
  await tables.deleteOverride(date);
  const overrides = new Map(state.overrides);
  overrides.delete(date);
  return { overrides };
};

const setValues = (group) => (values) => async (tables, state) => {
  await tables.saveValues(group, values);
  return { [group]: { ...state[group], ...values } };
};

export const setSettings = setValues('settings');
export const setCalculator = setValues('calculator');

const changeList = (list, write) => async (tables) => {
  await write(tables);
  return { [list]: await tables.listItems(list) };
};

export const setItems = (list, items) =>
  changeList(list, async (tables) => {
    for (const item of items) await tables.saveItem(list, item);
  });

export const removeItem = (list, id) => changeList(list, (tables) => tables.deleteItem(list, id));

export const setOrder = (list, ids) => changeList(list, (tables) => tables.reorderItems(list, ids));

export const startSlack = (startedAt) => async (tables) => {
  await tables.startSlack(startedAt);
  return { openSlack: await tables.getOpenSlack() };
};

export const stopSlack = (entry) => async (tables) => {
  await tables.stopSlack(entry);
  return { openSlack: null };
};

/** Several changes as one. */
export const together = (changes) => async (tables, state) => {
  let changed = {};
  for (const change of changes) {
    changed = { ...changed, ...(await change(tables, { ...state, ...changed })) };
  }
  return changed;
};

/** Happens once per install or reset, so default items that are deleted later stay deleted. */
export function finishOnboarding(schedule, t) {
  const equivalents = defaultEquivalents((key) => t(`equivalents.defaults.${key}`));
  const figures = defaultFigures((key) => t(`figures.defaults.${key}`));
  return together([
    setSchedule(schedule),
    setItems('equivalents', equivalents),
    setItems('figures', figures),
    setSettings({ onboarded: true }),
  ]);
}
