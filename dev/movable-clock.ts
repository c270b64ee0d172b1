import { minutesAfter, type Clock } from '@intray/server/platform/clock';

export interface MovableClock extends Clock {
  advance(minutes: number): Promise<void>;
}

/** Runs with real time, a number of minutes ahead of it. */
export function movableClock(minutesAhead = 0): MovableClock {
  return {
    now: () => minutesAfter(new Date(), minutesAhead),
    advance(minutes) {
      minutesAhead += minutes;
      return Promise.resolve();
    },
  };
}
