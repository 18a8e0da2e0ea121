import { createContext } from 'react';

/** Given by a dialog, whose window on Android hears no keyboard event. A field asks on focus. */
export const KeyboardRoomContext = createContext<{ isMade: boolean; make: () => void } | null>(
  null,
);
