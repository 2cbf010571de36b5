/**
 * A live card service that records its calls. Like iOS, it adds to `cards` on every `start`.
 * `permissionAfterRequest` is the user's answer to the system prompt.
 */
export function createTestLiveCard(overrides) {
  const liveCard = {
    cards: [],
    permission: 'granted',
    permissionAfterRequest: 'granted',

    permissionName: 'liveActivities',
    getPermission: jest.fn(async () => liveCard.permission),
    requestPermission: jest.fn(async () => {
      liveCard.permission = liveCard.permissionAfterRequest;
      return liveCard.permission;
    }),
    openSettings: jest.fn(),
    start: jest.fn(async (content) => {
      liveCard.cards = [...liveCard.cards, content];
    }),
    update: jest.fn(async (content) => {
      liveCard.cards = liveCard.cards.map(() => content);
    }),
    end: jest.fn(async () => {
      liveCard.cards = [];
    }),
    ...overrides,
  };
  return liveCard;
}
