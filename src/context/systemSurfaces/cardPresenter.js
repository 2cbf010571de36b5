/**
 * Turns "display this" and "display nothing" into the fewest `liveCard` calls that never leave two
 * cards. The caller must await each method before it calls the next.
 */
export function createCardPresenter(liveCard) {
  // A previous process may have left a card.
  let mayHaveCard = true;
  let displayed = null;

  async function endCards() {
    displayed = null;
    if (!mayHaveCard) return;
    await liveCard.end();
    mayHaveCard = false;
  }

  async function displayCard(content, { now, isForeground }) {
    const json = JSON.stringify(content);
    if (displayed) {
      // A throttled update is sent by the next tick. There is none in the background.
      const isThrottled = isForeground && now === displayed.sentAt;
      if (json === displayed.json || isThrottled) return;
      await liveCard.update(content);
    } else {
      // iOS rejects a start from the background.
      if (!isForeground) return;
      await endCards();
      mayHaveCard = true;
      await liveCard.start(content);
    }
    displayed = { json, sentAt: now };
  }

  return { displayCard, endCards };
}
