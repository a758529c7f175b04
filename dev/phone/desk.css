:root {
  color-scheme: light dark;
  --desk: light-dark(#dedde6, #101018);
  --surface: light-dark(#fff, #1c1c28);
  --quiet: light-dark(#efeef3, #2b2b3b);
  --ink: light-dark(#020035, #f2f3f4);
  --muted: light-dark(#52517a, #b4b4c8);
  --accent: #ed4b00;
  --navy: #020035;
  --regular: Inter-regular, system-ui, sans-serif;
  --semibold: Inter-semibold, system-ui, sans-serif;
  --heavy: Inter-heavy, system-ui, sans-serif;

  --panel-width: 380px;
  --gap: 40px;
  --keys-width: 96px;
  --full-height: 844px;
  --width: 390px;
  --height: min(var(--full-height), 100dvh - 48px);
  --left: calc(
    (
        100vw + var(--keys-width) - var(--width) - var(--gap) -
          var(--panel-width)
      ) /
      2
  );
  --top: calc((100dvh - var(--height)) / 2);
  --corner: 46px;
  --inset-top: 44px;
  --inset-bottom: 20px;
}
@media (width >= 1260px) {
  :root:not([data-device='tablet']) {
    --panel-width: 690px;
  }
}
:root[data-device='small'] {
  --width: 320px;
  --full-height: 640px;
  --corner: 34px;
  --inset-top: 36px;
}
:root[data-device='tablet'] {
  --width: min(
    820px,
    100vw - var(--keys-width) - var(--panel-width) - 2 * var(--gap)
  );
  --full-height: 1100px;
  --corner: 24px;
  --inset-top: 32px;
}
:root[data-device='window'] {
  --keys-height: 44px;
  --width: 100vw;
  --height: calc(100dvh - var(--keys-height));
  --left: 0px;
  --top: 0px;
  --corner: 0px;
  --inset-top: 0px;
  --inset-bottom: 0px;
}

body {
  background: var(--desk);
}

/* A Modal is drawn in a child of the body. Containment keeps it on the display. */
.display,
body > div:not(#root):has([aria-modal]) {
  position: fixed;
  top: var(--top);
  left: var(--left);
  width: var(--width);
  height: var(--height);
  border-radius: var(--corner);
  contain: strict;
}
[data-sheets='hidden'] body > div:not(#root):has([aria-modal]) {
  display: none;
}

/* The app measures its safe area on this element, and so keeps clear of the bars. */
body > div[style*='safe-area-inset'] {
  padding-block: var(--inset-top) var(--inset-bottom) !important;
}

.display {
  background: #000;
}
:root:not([data-device='window']) .display {
  box-shadow:
    0 0 0 9px #0b0b12,
    0 0 0 11px #4a4a5c,
    0 30px 60px #02003540;
}

:where(.keys, .panel, .layer) {
  box-sizing: border-box;
  font: 14px/1.4 var(--regular);
  font-synthesis: none;
  color: var(--ink);
}
:where(.keys, .panel, .layer) :where(h1, h2, p, ul, ol, figure) {
  margin: 0;
  padding: 0;
  list-style: none;
}
:where(.keys, .panel, .layer) b {
  font-family: var(--semibold);
}
:where(.keys, .panel, .layer) :where(button) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
:where(.keys, .panel, .layer) button:active {
  opacity: 0.7;
}

.keys {
  position: fixed;
  bottom: calc(var(--top) + 24px);
  left: calc(var(--left) - var(--keys-width));
  width: 68px;
  display: flex;
  flex-direction: column;
  gap: 8px;
  font: 13px/1.2 var(--semibold);
}
.keys button {
  display: flex;
  flex-direction: inherit;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: 44px;
  min-height: 44px;
  border-radius: 20px;
  background: var(--surface);
}
.keys .home-key {
  padding: 14px 8px;
  background: var(--ink);
  color: var(--surface);
}
[data-device='window'] .keys {
  inset: auto 0 0;
  width: auto;
  height: var(--keys-height);
  flex-direction: row;
  justify-content: space-between;
  padding: 0 8px;
  background: #000;
}
[data-device='window'] .keys button {
  background: none;
  color: #fff;
}
