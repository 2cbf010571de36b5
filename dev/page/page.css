body {
  background: var(--background);
  color: var(--ink);
  font-family: Manrope, system-ui, sans-serif;
  color-scheme: light dark;
}

/* The CSS minifier also applies Tailwind's placeholder grey to the empty input itself. */
#root input:placeholder-shown {
  color: var(--ink);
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
  --phone-left: clamp(190px, 100vw - 784px, 50vw - 195px);
  overflow-x: auto;
  background: var(--offTint);
}

body:has(> .controls) > div:not(:empty) {
  position: absolute;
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
  position: absolute;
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

body:has(.background-toggle[aria-pressed='true']) > div {
  opacity: 0.35;
  pointer-events: none;
}

.previews {
  left: calc(var(--phone-left) + 390px + 32px);
  box-sizing: content-box;
  width: 338px;
  padding-right: 16px;
}

.previews > h2:first-child {
  margin-top: 0;
}

.surfaces {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}

.surface {
  display: grid;
  overflow: hidden;
  border-radius: 22px;
  line-height: 1.25;
  text-align: start;
}

.widget {
  width: 158px;
  height: 158px;
}

.widget.medium {
  width: 100%;
}

.widget-note {
  flex: 1;
  padding-left: 8px;
}

.empty-slot {
  padding: 32px;
  border: 1px dashed var(--switchOff);
  border-radius: 22px;
  text-align: center;
}

.island {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  min-height: 37px;
  border-radius: 36px;
  background: black;
  line-height: 1.15;
}

.island.compact {
  width: 230px;
  margin-left: auto;
  padding: 0 14px 0 7px;
}

.island.minimal {
  justify-content: center;
  width: 37px;
  margin-right: auto;
}

.island.expanded {
  row-gap: 6px;
  width: 100%;
  padding: 16px 18px 18px;
}

.h-stack,
.v-stack {
  display: flex;
}

.v-stack {
  flex-direction: column;
}

.z-stack {
  display: grid;
  place-content: center;
}

.spacer {
  flex: 1;
}

/* In SwiftUI, a stack that holds a Spacer takes all the width that it is offered. */
:is(.h-stack, .v-stack):has(.spacer) {
  width: 100%;
}
