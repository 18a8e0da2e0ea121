import { Refusal } from '@/rules/input/refusal';

export const SAVE_ERROR = "Couldn't save — please try again";
export const FULL_ERROR = `${SAVE_ERROR}\nThe storage is full. A parent can free space on the device, or save a backup and delete a child.`;

// A browser's, SQLite's, Android's and iOS's words for it.
const FULL = /quota|disk is full|ENOSPC|no space|enough space|out of space/i;

export const isFull = (error: unknown): boolean => FULL.test(String(error));

/** Turns a failure of the device into the message that the user sees. */
export const saving = (write: Promise<void>): Promise<void> =>
  write.catch((error: unknown) => {
    throw new Refusal(isFull(error) ? FULL_ERROR : SAVE_ERROR);
  });

const MOST_BYTES_PER_UNIT = 3;

export const isLargerThan = (bytes: number, text: string): boolean =>
  text.length * MOST_BYTES_PER_UNIT > bytes && new TextEncoder().encode(text).length > bytes;
