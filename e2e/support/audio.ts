import type { Page } from '@playwright/test';

const CLIP_PATH = /clips\/([\w-]+\/[\w-]+)\./;

/** Clip names such as `es/hello`, in the order of their events. */
interface ClipLog {
  started: string[];
  finished: string[];
}

/** Logs real audio playback in `page`. Call it before the first navigation. */
export async function recordClips(page: Page): Promise<ClipLog> {
  const log: ClipLog = { started: [], finished: [] };
  await page.exposeFunction('logClip', (event: keyof ClipLog, url: string) => {
    log[event].push(CLIP_PATH.exec(decodeURIComponent(url))?.[1] ?? url);
  });
  await page.addInitScript(() => {
    const logClip = Reflect.get(window, 'logClip');
    const originalPlay = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      const { src } = this;
      logClip('started', src);
      // The app unloads the element before `ended` is dispatched, so the end
      // is read in a capturing listener, which runs before the app's listener.
      this.addEventListener(
        'timeupdate',
        () => {
          if (this.ended) logClip('finished', src);
        },
        { capture: true }
      );
      return originalPlay.call(this);
    };
  });
  return log;
}
