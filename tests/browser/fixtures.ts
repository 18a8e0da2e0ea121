import { expect, test as base } from '@playwright/test';
import { AppPage, fillStorage, valuesOf } from '@tools/browser/AppPage';
import { SetClock } from '@tools/fakes/clock';
import { addAva, playerAfter, ZONE } from '../histories';

export { expect };

/** A Monday. */
export const MONDAY = '2027-03-01T07:00';

function msAt(local) {
  const clock = new SetClock(ZONE);
  clock.set(local);
  return clock.ms;
}

class TestApp extends AppPage {
  /** Opens the app at a local time, on a device's data or on none. */
  async open(at = MONDAY, device) {
    await this.page.clock.install({ time: msAt(at) });
    if (device) await fillStorage(this.page, '', valuesOf(device));
    await this.page.goto('/');
  }

  /** Opens the app on what these replay steps leave in storage. */
  async openAfter(steps = addAva(), at = MONDAY) {
    await this.open(at, (await playerAfter(steps)).device);
  }

  async setClock(at) {
    await this.page.clock.setSystemTime(msAt(at));
  }

  async relaunch(at) {
    if (at) await this.setClock(at);
    await this.page.reload();
  }

  async setVisibility(state) {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }

  async failSaves(isFailing) {
    await this.page.evaluate((fails) => {
      window.realSetItem ??= Storage.prototype.setItem;
      Storage.prototype.setItem = fails
        ? () => {
            throw new Error('The disk did not answer');
          }
        : window.realSetItem;
    }, isFailing);
  }

  /** The keys and text of the spare copy. */
  spare = () =>
    this.page.evaluate(async () => {
      const answer = (request) =>
        new Promise((resolve) => (request.onsuccess = resolve)).then(() => request.result);
      if ((await indexedDB.databases()).length === 0) return '';
      const database = await answer(indexedDB.open('keyval-store'));
      const values = await answer(database.transaction('keyval').objectStore('keyval').getAll());
      database.close();
      return values.join();
    });

  /** Leaves the app first, which would rebuild it. */
  async loseSpare() {
    await this.page.goto('/metadata.json');
    await this.page.evaluate(
      () =>
        new Promise(
          (resolve) => (indexedDB.deleteDatabase('keyval-store').onsuccess = () => resolve()),
        ),
    );
  }

  /** The taps and keystrokes that reach the page while `work` runs. */
  async countInput(work) {
    await this.page.evaluate(() => {
      window.input = { taps: 0, keys: 0 };
      addEventListener('pointerdown', () => window.input.taps++, true);
      addEventListener('keydown', () => window.input.keys++, true);
    });
    await work();
    return this.page.evaluate(() => window.input);
  }

  async centreOf(control) {
    await control.tap({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** Real touches at these points, with no regard for what is under them. */
  async touch(points, gapMs) {
    for (const { x, y } of points) {
      const next = this.page.waitForTimeout(gapMs);
      await this.page.touchscreen.tap(x, y);
      await next;
    }
  }

  stored = () => this.page.evaluate(() => ({ ...localStorage }));

  async see(...texts) {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  /** It would close by itself before it has been checked. */
  holdCelebration = () =>
    this.page.evaluate(() => {
      const setTimer = window.setTimeout;
      window.setTimeout = (run, ms, ...rest) => (ms === 4000 ? 0 : setTimer(run, ms, ...rest));
    });

  async finishDay(...titles) {
    await this.tick(...titles);
    await this.tap(/Tap to go on/);
  }
}

/** Every test also fails on a console error or on a request that leaves localhost. */
export const test = base.extend({
  app: async ({ page, context }, provide) => {
    const faults = [];
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('pageerror', (error) => faults.push(error.message));
    await context.route(
      (url) => url.hostname !== 'localhost',
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(new TestApp(page));
    expect(faults).toEqual([]);
  },
});
