import { totalOf } from 'engine/pay/slack';
import { createQueue } from 'services/queue';

const emptyData = () => ({
  pay: null,
  schedule: null,
  overrides: {},
  equivalents: [],
  figures: [],
  slack: [],
  calculator: {},
  settings: {},
});

const copyOf = (value) => JSON.parse(JSON.stringify(value));
const nextId = (rows) => Math.max(0, ...rows.map((row) => row.id)) + 1;
const isOpen = (entry) => entry.endedAt === undefined;

const tablesOver = (data) => ({
  getPay: async () => data.pay,
  savePay: async (pay) => Object.assign(data, { pay }),
  getSchedule: async () => data.schedule,
  saveSchedule: async (schedule) => Object.assign(data, { schedule }),
  getOverrides: async () => new Map(Object.entries(data.overrides)),
  saveOverride: async (override) => Object.assign(data.overrides, { [override.date]: override }),
  deleteOverride: async (date) => delete data.overrides[date],

  listItems: async (list) => data[list],
  async saveItem(list, item) {
    data[list] = item.id
      ? data[list].map((each) => (each.id === item.id ? item : each))
      : [...data[list], { ...item, id: nextId(data[list]) }];
  },
  async reorderItems(list, ids) {
    data[list] = ids.map((id) => data[list].find((item) => item.id === id));
  },
  async deleteItem(list, id) {
    data[list] = data[list].filter((item) => item.id !== id);
  },

  getOpenSlack: async () => data.slack.find(isOpen) ?? null,
  async startSlack(startedAt) {
    if (data.slack.some(isOpen)) throw new Error('A timer is already open');
    data.slack.unshift({ id: nextId(data.slack), startedAt });
  },
  async stopSlack(stopped) {
    data.slack = data.slack.map((entry) =>
      entry.id === stopped.id ? { ...entry, ...stopped } : entry,
    );
  },
  listSlack: async ({ limit, beforeId = Infinity }) =>
    data.slack
      .filter((entry) => !isOpen(entry) && entry.id < beforeId)
      .slice(0, limit)
      .map(({ shares, ...entry }) => ({ ...entry, ...totalOf(shares) })),
  totalSlack: async (first, last) =>
    totalOf(
      data.slack
        .flatMap((entry) => entry.shares ?? [])
        .filter(({ workDate }) => first <= workDate && workDate <= last),
    ),
  async deleteSlack(id) {
    data.slack = data.slack.filter((entry) => entry.id !== id);
  },

  getValues: async (group) => data[group],
  saveValues: async (group, values) => Object.assign(data[group], values),
  clear: async () => Object.assign(data, emptyData()),
});

export function createMemoryStorage() {
  const inTurn = createQueue();
  let data = emptyData();
  return {
    open: async () => {},
    transact: (work) =>
      inTurn(async () => {
        const draft = copyOf(data);
        const result = await work(tablesOver(draft));
        data = draft;
        return result;
      }),
    async erase() {
      data = emptyData();
    },
  };
}
