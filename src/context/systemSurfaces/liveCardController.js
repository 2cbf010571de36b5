import { createStore } from 'zustand';

import { createQueue } from 'services/queue';
import { buildCardContent } from 'widgets/cardContent';

import { createCardPresenter } from './cardPresenter';
import { subscribeToInputs } from './inputs';

const selectIsEnabled = (state) => Boolean(state.settings?.liveEnabled);

/**
 * Decides when a live card exists. Jobs run in order and each reads the state as it is by then, so
 * any burst of events ends in the right card. `permissionStore` holds null until the first check.
 */
export function createLiveCardController(liveCard, sources) {
  const { store, ticker } = sources;
  const permissionStore = createStore(() => ({ permission: null }));
  const presenter = createCardPresenter(liveCard);
  const enqueue = createQueue();
  let inputs = null;
  // The work date that has had a card. Only that date's breaks have one.
  let cardDate = null;
  // Suspends the card until the next restart, so that a failing call is not retried every second.
  let hasFailed = false;

  function shouldDisplayCard(now) {
    const { settings } = store.getState();
    if (hasFailed || !inputs?.calendar || !settings.liveEnabled) return false;
    if (permissionStore.getState().permission !== 'granted') return false;
    if (settings.hideLiveOnBackground && !inputs.isForeground) return false;

    const { state, day } = inputs.calendar.phaseAt(now);
    return state === 'working' || (state === 'lunch' && day.date === cardDate);
  }

  async function syncCard() {
    const moment = ticker.getState();
    if (shouldDisplayCard(moment.now)) {
      cardDate = inputs.calendar.phaseAt(moment.now).day.date;
      await presenter.displayCard(buildCardContent(inputs, moment.now), moment);
    } else {
      await presenter.endCards();
    }
  }

  async function restartCard() {
    hasFailed = false;
    await presenter.endCards();
    permissionStore.setState({ permission: await liveCard.getPermission() });
    await syncCard();
  }

  async function handleFailure() {
    hasFailed = true;
    // If this fails too, the next job ends the card.
    await presenter.endCards().catch(() => {});
  }

  const scheduleJob = (job) => enqueue(() => job().catch(handleFailure));

  /** Runs until the returned function is called, which also ends the card. */
  function start() {
    scheduleJob(restartCard);
    const subscriptions = [
      ticker.subscribe((moment, previous) => {
        if (moment.isForeground && !previous.isForeground) scheduleJob(restartCard);
        else if (!hasFailed && selectIsEnabled(store.getState())) scheduleJob(syncCard);
      }),
      store.subscribe((state, previous) => {
        if (selectIsEnabled(state) && !selectIsEnabled(previous)) scheduleJob(restartCard);
        else if (state.settings !== previous.settings) scheduleJob(syncCard);
      }),
      subscribeToInputs(sources, (latestInputs) => {
        inputs = latestInputs;
        scheduleJob(syncCard);
      }),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      inputs = null;
      scheduleJob(syncCard);
    };
  }

  /** Resolves to whether the permission is granted. */
  async function requestPermission() {
    const permission = await liveCard.requestPermission().catch(() => 'denied');
    permissionStore.setState({ permission });
    return permission === 'granted';
  }

  return { permissionStore, start, requestPermission };
}
