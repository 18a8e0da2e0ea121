import { DATE } from '@/components/labels';
import { formatDate } from '@/rules/calendar/dates';
import { childOf } from '@/rules/family/children';
import { isolate } from '@/rules/input/text';
import type { Fault, Harm, LostPage, LostPages } from '@/store/storage/reading';
import type { DateKey, Family } from '@/types/family';

const UNCHANGED = 'Nothing has been changed.';
const ASK = `${UNCHANGED} Please ask a parent.`;
const RESTART = `${UNCHANGED} If Retry does not help, close the app fully or restart the device.`;
const MOST_NAMED = 3;

const EXPLANATIONS = {
  openElsewhere: {
    title: 'The app is already open',
    text: 'It is open in another tab or window.',
    advice: 'Use that one, or close it and tap Retry.',
  },
  unreadable: {
    title: "Couldn't read your data",
    text: "The device's storage did not answer.",
    advice: RESTART,
  },
  spareUnread: {
    title: "Couldn't read your data",
    text: 'The spare copy did not answer, and it may hold your family.',
    advice: RESTART,
  },
  newer: {
    title: 'This app needs an update',
    text: 'Your data says that it was saved by a newer version of the app.',
    advice: `${UNCHANGED} Install the latest version to open it.`,
  },
  damaged: {
    title: 'Your data is damaged',
    text: 'The saved list of children and tasks cannot be understood.',
    advice: ASK,
  },
  missing: {
    title: 'Some of your data is missing',
    text: 'The saved list of children and tasks has gone from this device.',
    advice: ASK,
  },
};

const HARMS: Record<Harm, string> = {
  damaged: 'is damaged',
  missing: 'is missing',
  unreadable: 'cannot be read',
  newer: 'was saved by a newer version of the app',
};

export function nameLostPages(lost: LostPage[], family: Family): string {
  const named = lost.slice(0, MOST_NAMED).map(({ childId, month, harm }) => {
    const whose = `${isolate(childOf(family, childId).name)}'s history`;
    return `${whose} for ${formatDate(month, DATE.month)} ${HARMS[harm]}.`;
  });
  const others = lost.length - named.length;
  return [...named, ...(others > 0 ? [`The same goes for ${others} more.`] : [])].join(' ');
}

const explainLostPages = ({ lost, rest }: LostPages) => ({
  title: "Some history can't be read",
  text: nameLostPages(lost, rest),
  advice: ASK,
});

export function explainFault(
  fault: Fault,
  copiedOn: DateKey | undefined,
): { title: string; text: string } {
  const { title, text, advice } =
    fault.cause === 'lostPages' ? explainLostPages(fault) : EXPLANATIONS[fault.cause];
  const offer = copiedOn
    ? ` The app has kept a spare copy from ${formatDate(copiedOn, DATE.withYear)}.`
    : '';
  return { title, text: `${text} ${advice}${offer}` };
}
