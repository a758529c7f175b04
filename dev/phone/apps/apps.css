.app {
  overflow-y: auto;
  background: var(--surface);
}
.app > * {
  flex: none;
}
.app h1 {
  z-index: 1;
  padding: 16px 20px 8px;
  font: 26px var(--heavy);
  letter-spacing: -0.5px;
}
.app b {
  display: block;
  font-size: 16px;
}
.app > p {
  padding: 0 20px;
}
.scenery {
  display: block;
  width: 100%;
  height: 100%;
}

.feed li {
  display: flex;
  align-items: center;
  gap: 14px;
  margin: 0 20px;
  padding: 14px 0;
  border-bottom: 1px solid var(--quiet);
  color: var(--muted);
}
.feed b {
  color: var(--ink);
}
.feed i {
  flex: none;
  width: 46px;
  border-radius: 50%;
  font: 18px/46px var(--semibold);
  color: #fff;
  text-align: center;
}
.feed .scenery {
  flex: none;
  width: 84px;
  height: 72px;
  border-radius: 12px;
}

[data-app='Clips'] h1 {
  color: var(--navy);
}
.reel {
  position: absolute;
  inset: 0;
  overflow-y: auto;
  scroll-snap-type: y mandatory;
}
.reel figure {
  position: relative;
  height: 100%;
  scroll-snap-align: start;
}
.reel figcaption {
  position: absolute;
  inset: auto 20px 44px;
  display: flex;
  align-items: center;
  gap: 16px;
  color: #fff;
}
.reel span {
  flex: 1;
}

.gallery {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 2px;
  margin-top: 8px;
}

.app[data-app='Tumble'] {
  background: linear-gradient(#3b1470, #16082e);
  color: #fff;
}
.gems {
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: 8px;
  width: min(100% - 64px, 400px);
  margin: auto;
  padding: 12px;
  border-radius: 20px;
  background: #0005;
}
.gems i {
  aspect-ratio: 1;
  border-radius: 32%;
  box-shadow:
    inset 0 -5px #0003,
    inset 0 4px #fff5;
}

.address-bar {
  height: 44px;
  margin: 4px 20px 8px;
  padding: 0 18px;
  border: 0;
  border-radius: 22px;
  background: var(--quiet);
  color: inherit;
  font: 16px var(--regular);
}
.bookmarks {
  display: grid;
  gap: 8px;
  padding: 8px 20px;
  color: var(--muted);
}
.bookmarks button {
  height: 48px;
  border-bottom: 1px solid var(--quiet);
  color: var(--ink);
  font: 16px var(--semibold);
  text-align: start;
}
