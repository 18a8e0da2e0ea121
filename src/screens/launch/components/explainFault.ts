import { formatDate } from '@/rules/dates';
import { childOf } from '@/rules/lookup';
import type { Fault } from '@/store/reading';

const ASK = 'Nothing has been changed. Please ask a parent.';
const MOST_NAMED = 3;

const EXPLANATIONS = {
  openElsewhere: {
    title: 'The app is already open',
    text: 'It is open in another tab or window. Use that one, or close it and tap Retry.',
  },
  unreadable: {
    title: "Couldn't read your data",
    text: "The device's storage did not answer. Nothing has been changed. If Retry does not help, close the app fully or restart the device.",
  },
  newer: {
    title: 'This app needs an update',
    text: 'Your data was saved by a newer version of the app. Nothing has been changed. Install the latest version to open it.',
  },
  damaged: {
    title: 'Your data is damaged',
    text: `The saved list of children and tasks cannot be understood. ${ASK}`,
  },
  missing: {
    title: 'Some of your data is missing',
    text: `The saved list of children and tasks has gone from this device. ${ASK}`,
  },
};

export function explainFault(fault: Fault): { title: string; text: string } {
  if (fault.cause !== 'lostPages') return EXPLANATIONS[fault.cause];
  const named = fault.lost.slice(0, MOST_NAMED).map(({ childId, month, text }) => {
    const whose = `${childOf(fault.rest, childId).name}'s history`;
    return `${whose} for ${formatDate(month, 'MMMM yyyy')} is ${text === null ? 'missing' : 'damaged'}.`;
  });
  const others = fault.lost.length - named.length;
  return {
    title: "Some history can't be read",
    text: [...named, ...(others > 0 ? [`The same goes for ${others} more.`] : []), ASK].join(' '),
  };
}
