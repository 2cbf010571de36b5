body {
  background: var(--background);
  color: var(--ink);
  font-family: Manrope, system-ui, sans-serif;
  color-scheme: light dark;
}

.time-picker {
  margin: 16px 0;
  padding: 12px 20px;
  border-radius: 14px;
  background: var(--offTint);
  font-size: 34px;
  font-weight: 800;
}

.other-tab {
  margin: auto;
  padding: 32px;
  text-align: center;
}

/* The app and its sheets are the body's divs. With the controls showing, each becomes the phone. */
body:has(> .controls) {
  --phone-height: min(844px, 100vh - 48px);
  --phone-left: max(190px, 50vw - 195px);
  background: var(--offTint);
}

body:has(> .controls) > div:not(:empty) {
  position: fixed;
  top: calc(50vh - var(--phone-height) / 2);
  left: var(--phone-left);
  width: 390px;
  height: var(--phone-height) !important;
  border-radius: 36px;
  contain: strict;
}

body:has(> .controls) > #root {
  box-shadow:
    0 0 0 10px #16142b,
    0 24px 60px #16142b59;
}

.panel {
  position: fixed;
  top: calc(50vh - var(--phone-height) / 2);
  max-height: var(--phone-height);
  overflow-y: auto;
  font-size: 13px;
  font-weight: 500;
}

.controls {
  right: calc(100vw - var(--phone-left) + 32px);
  width: min(300px, var(--phone-left) - 44px);
}

.panel h1 {
  font-size: 28px;
  font-weight: 800;
}

.panel h2 {
  margin: 24px 0 8px;
  color: var(--muted);
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.panel p {
  margin-top: 8px;
  color: var(--muted);
}

.panel .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.panel .buttons > * {
  flex-grow: 1;
  min-width: 44px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 12px;
  background: var(--card);
  color: var(--primary);
  font-weight: 700;
}

.panel .buttons > [aria-pressed='true'] {
  background: var(--primary);
  color: var(--onPrimary);
}
