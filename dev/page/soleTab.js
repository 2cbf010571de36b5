const NOTICE_DELAY_MS = 500;

/** Resolves once no other tab holds the database, which only one can open, and says so meanwhile. */
export function becomeSoleTab() {
  const notice = document.createElement('p');
  notice.className = 'other-tab';
  notice.textContent = 'Fenfall is open in another tab. Close that one and it will start here.';
  const timer = setTimeout(() => document.getElementById('root').append(notice), NOTICE_DELAY_MS);

  return new Promise((resolve) => {
    navigator.locks.request('fenfall-database', () => {
      clearTimeout(timer);
      notice.remove();
      resolve();
      // The lock is held until this promise settles, which is to say until the tab closes.
      return new Promise(() => {});
    });
  });
}
