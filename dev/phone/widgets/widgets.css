.home-widgets {
  container-type: inline-size;
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  grid-auto-rows: 164px;
  gap: 14px;
  padding-inline: 8px;
}
.home-widgets .widget {
  --notch: #0000 9px, #000 9.5px;
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  align-items: stretch;
  overflow: hidden;
  padding: 16px 16px 0;
  border-radius: 24px;
  background: var(--widget-card);
  color: var(--widget-ink);
  font: 12px/1.25 var(--regular);
  text-align: start;
}
.widget b {
  font-weight: normal;
}
.home-widgets button:active {
  opacity: 0.8;
}
.home-widgets button:focus-visible {
  outline-offset: -4px;
}
.widget-wide {
  grid-column: span 2;
}
.widget-empty::before {
  content: 'Earnstile';
  margin: auto;
  padding-bottom: 16px;
  color: var(--widget-muted);
  font: 16px var(--heavy);
}

.widget-title {
  display: flex;
  align-items: center;
  color: var(--widget-muted);
  font: 12px/18px var(--semibold);
  text-transform: uppercase;
}
.home-widgets[dir='ltr'] .widget-title {
  letter-spacing: 0.8px;
}
.widget-title > span {
  flex: 1;
}
.widget-title > span,
.widget small {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.widget small {
  color: var(--widget-muted);
  font: 12px/16px var(--regular);
}
.widget-figure {
  margin-block: auto;
  font: 16px var(--semibold);
}
.widget-figure b {
  font: 48px/1 var(--heavy);
  letter-spacing: -0.03em;
}
.widget-figure[data-long='true'] b {
  font-size: 30px;
}

.home-widgets .widget-wallet {
  background: linear-gradient(
    135deg,
    var(--widget-accent-light),
    var(--widget-accent)
  );
  color: var(--widget-navy);
}
.widget-wallet .widget-title {
  color: inherit;
}
.widget-wallet,
.widget-streak {
  mask:
    radial-gradient(circle at 0 calc(100% - 52px), var(--notch)) intersect,
    radial-gradient(circle at 100% calc(100% - 52px), var(--notch));
}
.widget-wallet-stub,
.widget-week {
  display: flex;
  flex: 0 0 51px;
  align-items: center;
  justify-content: space-between;
  border-top: 2px dashed var(--widget-line);
  font-family: var(--semibold);
}
.widget-wallet-stub {
  border-color: color-mix(in srgb, var(--widget-navy) 35%, transparent);
}

.widget-streak svg {
  color: var(--widget-accent);
}
.widget-week > span {
  display: grid;
  justify-items: center;
  gap: 3px;
  color: var(--widget-muted);
  font-size: 11px;
}
.widget-week > span::before {
  content: '';
  box-sizing: border-box;
  width: 13px;
  height: 13px;
  border-radius: 50%;
  background: var(--widget-line);
}
.widget-week > [data-mark='played']::before {
  background: var(--widget-accent);
}
.widget-week > [data-mark='forgiven']::before {
  border: 4px solid var(--widget-progress);
  background: none;
}
.widget-week > [data-mark='open']::before {
  border: 2px solid var(--widget-accent);
  background: none;
}

.home-widgets .widget-card {
  --perforation: 56%;
  flex-direction: row;
  padding: 0;
  mask:
    radial-gradient(circle at var(--perforation) 0, var(--notch)) intersect,
    radial-gradient(circle at var(--perforation) 100%, var(--notch));
}
.home-widgets[dir='rtl'] .widget-card {
  --perforation: 44%;
}
.widget-card .widget-question {
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  align-items: stretch;
  width: calc(56% - 1px);
  padding: 16px;
  text-align: start;
}
.widget-prompt {
  margin-block: auto;
  font: 20px/1.2 var(--heavy);
}
.widget-prompt[data-long='true'] {
  font: 14px/1.25 var(--semibold);
}
.widget-prompt bdi,
.widget-card-stub button span {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.widget-prompt bdi {
  width: fit-content;
  -webkit-line-clamp: 5;
}
.widget-card-stub {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
  margin-block: 12px;
  padding-inline: 12px;
  border-inline-start: 2px dashed var(--widget-line);
}
.widget-card .widget-card-stub button {
  flex: 1;
  padding-inline: 6px;
  border-radius: 12px;
  background: light-dark(var(--widget-quiet), var(--widget-line));
  font: 14px/1.15 var(--semibold);
  text-align: center;
}
.widget-verdict {
  display: grid;
  justify-items: center;
  gap: 6px;
  margin-block: auto;
  color: var(--widget-accent-ink);
  font: 14px/1.2 var(--semibold);
  text-align: center;
  overflow-wrap: anywhere;
}
.widget-verdict[data-right='true'] {
  color: var(--widget-right);
}
.widget-verdict[data-right='false'] {
  color: var(--widget-wrong);
}
.widget-verdict b {
  color: var(--widget-ink);
  font: 16px/1.2 var(--heavy);
}
@container (width < 320px) {
  .widget-card .widget-question {
    padding-inline-end: 6px;
  }
  .widget-card-stub {
    padding-inline: 6px 8px;
  }
  .widget-card-stub button span {
    -webkit-line-clamp: 3;
  }
  .widget-card .widget-card-stub button,
  .widget-verdict b {
    font-size: 12px;
  }
}

.widget-focus {
  box-sizing: border-box;
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 12px;
  width: min(100%, 420px);
  margin-top: 12px;
  padding: 16px 20px 20px;
  border-radius: 24px;
  background: linear-gradient(var(--widget-royal), var(--widget-navy));
  color-scheme: dark;
  color: var(--widget-muted);
  font: 14px/1.4 var(--regular);
}
.widget-focus b {
  display: block;
  color: var(--widget-ink);
  font: 18px/1.3 var(--heavy);
}
.widget-focus [role='timer'] {
  color: var(--widget-ink);
  font: 36px/1 var(--heavy);
  font-variant-numeric: tabular-nums;
}
.widget-focus progress {
  grid-column: span 2;
  width: 100%;
  height: 6px;
  appearance: none;
}
.widget-focus ::-webkit-progress-bar {
  border-radius: 3px;
  background: var(--widget-line);
}
.widget-focus ::-webkit-progress-value {
  border-radius: 3px;
  background: var(--widget-accent);
}
