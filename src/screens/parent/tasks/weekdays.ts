/** Monday first, each with its stored number. */
export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map((label, index) => ({
  label,
  day: (index + 1) % 7,
}));

export function weekdaysText(weekdays: number[]): string {
  if (weekdays.length === WEEKDAYS.length) return 'Every day';
  const chosen = WEEKDAYS.filter(({ day }) => weekdays.includes(day));
  return chosen.map(({ label }) => label).join(', ');
}
