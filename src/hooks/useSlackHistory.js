import { useEffect, useState } from 'react';

import { useAppStore, useStored } from 'context/StoreContext';
import { datesInMonth, monthOf } from 'engine/time/dates';

import { useWorkDate } from './usePhase';
import { useReportFailure } from './useQuickSave';

const PAGE_SIZE = 30;

async function readTotals(tables, workDate) {
  const month = datesInMonth(monthOf(workDate));
  const totalOver = async (first, last) => ({
    first,
    last,
    ...(await tables.totalSlack(first, last)),
  });
  return {
    today: await totalOver(workDate, workDate),
    thisMonth: await totalOver(month[0], month.at(-1)),
  };
}

/** The stopped entries, a page at a time, and their totals. `entries` is null until first read. */
export function useSlackHistory() {
  const { transact } = useAppStore();
  const reportFailure = useReportFailure();
  const workDate = useWorkDate();
  const isRunning = useStored((state) => state.openSlack !== null);

  const [entries, setEntries] = useState(null);
  const [totals, setTotals] = useState(null);
  const [hasFailed, setFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    transact(async (tables) => {
      const read = await Promise.all([
        tables.listSlack({ limit: PAGE_SIZE }),
        readTotals(tables, workDate),
      ]);
      setEntries(read[0]);
      setTotals(read[1]);
    }).catch(() => setFailed(true));
  }, [transact, workDate, isRunning, hasFailed]);

  function loadMore() {
    const beforeId = entries?.at(-1)?.id;
    if (beforeId === undefined) return;
    transact(async (tables) => {
      const page = await tables.listSlack({ beforeId, limit: PAGE_SIZE });
      // The list may have been asked twice, or read afresh, in the meantime.
      const follows = (shown) => page.length > 0 && shown.at(-1)?.id === beforeId;
      setEntries((shown) => (follows(shown) ? [...shown, ...page] : shown));
    }).catch(() => setFailed(true));
  }

  async function remove({ id }) {
    const remaining = await transact(async (tables) => {
      await tables.deleteSlack(id);
      return readTotals(tables, workDate);
    });
    setTotals(remaining);
    setEntries((shown) => shown.filter((entry) => entry.id !== id));
  }

  return {
    entries,
    totals,
    hasFailed,
    retry: () => setFailed(false),
    loadMore,
    remove: (entry) => reportFailure(remove(entry)),
  };
}
