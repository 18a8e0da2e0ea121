import type { Files } from './types';

// A browser reads the address after the click has returned.
const DOWNLOAD_MS = 60_000;

/** A download and a file input, since expo-file-system has only stubs for the web. */
export const deviceFiles: Files = {
  async save(name, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
    return true;
  },

  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        const bytes = async () => new Uint8Array((await file?.arrayBuffer()) ?? []);
        resolve(file ? { size: file.size, bytes } : null);
        input.remove();
      };
      // Safari may collect an input that is not in the page while its picker is open.
      document.body.appendChild(input).click();
    }),
};
