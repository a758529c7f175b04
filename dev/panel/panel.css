.panel {
  position: fixed;
  top: 0;
  bottom: 0;
  left: calc(var(--left) + var(--width) + var(--gap));
  width: var(--panel-width);
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 300px), 1fr));
  align-content: start;
  gap: 10px;
  padding-block: max(16px, var(--top) - 10px);
  overflow-y: auto;
  scrollbar-width: thin;
}
[data-device='window'] .panel {
  inset: 0 0 var(--keys-height) auto;
  width: min(100vw, 420px);
  padding: 16px;
  background: var(--desk);
  box-shadow: 0 0 40px #0006;
}
.panel section {
  display: grid;
  align-content: start;
  gap: 12px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}
.panel h2 {
  font: 12px var(--semibold);
  letter-spacing: 0.8px;
  text-transform: uppercase;
  color: var(--muted);
}

.panel .guide {
  grid-column: 1 / -1;
  background: linear-gradient(#02066f, var(--navy));
  color: #d6d5ee;
}
.guide h2 {
  display: flex;
  align-items: center;
  gap: 10px;
  font: 20px var(--heavy);
  letter-spacing: -0.3px;
  text-transform: none;
}
.guide :is(h2, b) {
  color: #fff;
}
.guide b {
  white-space: nowrap;
}
.guide ol {
  display: grid;
  gap: 10px;
  counter-reset: step;
}
.guide li {
  display: flex;
  gap: 14px;
  padding-left: 4px;
  counter-increment: step;
}
.guide li::before {
  content: counter(step);
  flex: none;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: var(--accent);
  color: var(--navy);
  font: 13px/24px var(--heavy);
  text-align: center;
}

.control {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.control > span {
  width: 100%;
  font-size: 13px;
  color: var(--muted);
}
.control button {
  min-height: 32px;
  padding: 0 9px;
  border-radius: 10px;
  background: var(--quiet);
  font: 13px var(--semibold);
}
[data-device='window'] .control button {
  min-height: 44px;
}
.control button:hover {
  box-shadow: inset 0 0 0 1px var(--muted);
}
.control button[aria-pressed='true'] {
  background: var(--ink);
  color: var(--surface);
}

.notices {
  display: grid;
  gap: 8px;
}
.notices b {
  display: block;
}
