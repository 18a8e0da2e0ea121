import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { PARENT_PIN } from '../fakes/launch';
import type { MemoryDevice } from '../fakes/storage';

/** Puts values into an origin's storage, from a file of the export that runs no code. */
export async function fillStorage(page: Page, origin: string, values: [string, string][]) {
  await page.goto(`${origin}/metadata.json`);
  await page.evaluate((entries) => {
    for (const [key, value] of entries) localStorage.setItem(key, value);
  }, values);
}

export const valuesOf = (device: MemoryDevice): [string, string][] => [
  ...device.values,
  ['pinSalt', device.salt ?? ''],
];

type Name = string | RegExp;

/** Uses the app as a person would: by role and visible name. */
export class AppPage {
  constructor(readonly page: Page) {}

  button = (name: Name) => this.page.getByRole('button', { name, exact: true });
  checkbox = (name: Name) => this.page.getByRole('checkbox', { name, exact: true });
  heading = (name: Name) => this.page.getByRole('heading', { name, exact: true });
  image = (name: Name) => this.page.getByRole('img', { name, exact: true });
  field = (name: Name) => this.page.getByLabel(name, { exact: true }).filter({ visible: true });
  text = (text: Name) => this.page.getByText(text, { exact: true }).filter({ visible: true });
  tile = (name: string) => this.page.getByRole('button', { name: new RegExp(`^${name}, `) });

  async tap(...names: Name[]) {
    for (const name of names) await this.button(name).click();
  }

  async choose(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async fill(fields: Record<string, string>) {
    for (const [label, value] of Object.entries(fields)) await this.field(label).fill(value);
  }

  async tick(...titles: Name[]) {
    for (const title of titles) await this.checkbox(title).click();
  }

  enterPin = (pin: string) => this.tap(...pin);

  /** Answers the file picker that Restore opens. */
  async pickBackup(text: string) {
    const choosing = this.page.waitForEvent('filechooser');
    await this.tap('Restore from a backup');
    const file = { name: 'renamed.txt', mimeType: 'text/plain', buffer: Buffer.from(text) };
    await (await choosing).setFiles(file);
  }

  /** Gives the text of the file that Save a backup downloads. */
  async saveBackup(): Promise<string> {
    const downloading = this.page.waitForEvent('download');
    await this.tap('Save a backup');
    const text = await readFile(await (await downloading).path(), 'utf8');
    await this.tap('OK');
    return text;
  }

  async onboard(verseChoice = 'No verse') {
    await this.tap('Get started');
    await this.enterPin(PARENT_PIN);
    await this.enterPin(PARENT_PIN);
    await this.fill({ Name: 'Ava', PIN: '1111' });
    await this.choose('Teal');
    await this.tap('Next', verseChoice);
    await expect(this.tile('Ava')).toBeVisible();
  }

  async signInParent(pin = PARENT_PIN) {
    await this.tap('Parent panel');
    await this.enterPin(pin);
    await expect(this.heading('Parent Panel')).toBeVisible();
  }

  async signInChild(name = 'Ava', pin = '1111') {
    await this.tile(name).click();
    await this.enterPin(pin);
    await expect(this.button('Exit').or(this.text('Tap to go on'))).toBeVisible();
  }

  async openChildDetail(name = 'Ava') {
    await this.signInParent();
    await this.tile(name).click();
    await expect(this.heading('Child details')).toBeVisible();
  }
}
