const MINUTE_MS = 60_000;

/** Reads how many minutes a zone is ahead of UTC: the device's present one, unless one is named. */
export function offsetReader(timeZone?: string): (ms: number) => number {
  // Hermes's Date keeps the zone that the app started in. A new formatter sees a change.
  const formatter = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone,
  });
  return (ms) => {
    const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = formatter
      .format(ms)
      .split(/\D+/)
      .map(Number);
    return (
      Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS - Math.floor(ms / MINUTE_MS)
    );
  };
}
