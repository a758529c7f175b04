.earnstile,
.layer {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
}
.earnstile[inert] {
  visibility: hidden;
}
.layer {
  padding-block: var(--inset-top) var(--inset-bottom);
}

/* A phone's scroll bars take no room. */
.display *,
[aria-modal] * {
  scrollbar-width: none;
}

[data-device='window'] .system-bars,
[data-device='tablet'] .camera {
  display: none;
}
.status-bar {
  position: absolute;
  inset: 0 0 auto;
  height: var(--inset-top);
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 0 28px 0 34px;
  font: 15px var(--semibold);
  color: #fff;
  pointer-events: none;
}
.status-bar::before {
  content: attr(data-time);
  flex: 1;
}
.camera {
  position: absolute;
  top: calc(var(--inset-top) / 2 - 9px);
  left: calc(50% - 9px);
  width: 18px;
  height: 18px;
  border-radius: 50%;
  background: radial-gradient(#23234a 25%, #05050a 45%);
}
.home-bar {
  position: absolute;
  bottom: 0;
  left: calc(50% - 64px);
  width: 128px;
  padding: 7px 0;
  cursor: pointer;
}
.home-bar::before {
  content: '';
  display: block;
  height: 5px;
  border-radius: 3px;
  background: #fff;
}

.wallpaper {
  color: #fff;
  background:
    radial-gradient(120% 42% at 12% 100%, #0b2a3c 99.6%, transparent),
    radial-gradient(130% 50% at 100% 96%, #14485a 99.6%, transparent),
    linear-gradient(#16224f, #27607a 45%, #d99a78 75%);
}
.home-page {
  flex: 1;
  display: flex;
  flex-direction: column;
  gap: 20px;
  padding: 16px 12px;
  overflow-y: auto;
}
.home-page,
.dock {
  box-sizing: border-box;
  width: min(100%, 460px);
  margin-inline: auto;
}
.app-grid {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  row-gap: 16px;
}
.dock {
  width: min(100% - 24px, 436px);
  margin-bottom: 10px;
  padding: 14px 0 10px;
  border-radius: 30px;
  background: #ffffff1f;
}
.app-icon {
  display: grid;
  justify-items: center;
  gap: 5px;
  font-size: 12px;
  text-shadow: 0 1px 3px #0009;
}
.app-icon img {
  width: 58px;
  height: 58px;
  border-radius: 15px;
  box-shadow: 0 3px 10px #0004;
}

.lock-screen {
  align-items: center;
  gap: 12px;
  padding: calc(var(--inset-top) + 44px) 16px 44px;
}
.lock-screen > p {
  font: 18px var(--semibold);
}
.lock-screen > time {
  font: 80px/1 var(--semibold);
  letter-spacing: -3px;
}
.lock-screen > ul {
  display: grid;
  gap: 8px;
  width: min(100%, 420px);
  margin-top: auto;
}
.lock-screen > ul li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
  border-radius: 20px;
  background: var(--surface);
  color: var(--ink);
}
.lock-screen > ul img {
  width: 40px;
  border-radius: 10px;
}
.lock-screen > ul b {
  display: block;
}
.lock-screen > button {
  height: 44px;
  padding: 0 28px;
  border-radius: 22px;
  background: #ffffff29;
  font-family: var(--semibold);
}
