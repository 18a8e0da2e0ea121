import { markCelebrated, openDay, toggleTask } from '@/rules/days';
import { Refusal } from '@/rules/refusal';
import type { DateKey, Family, Moment } from '@/types/family';
import type { Engine } from '@/store/engine';

/** These take no child id, so a child can reach no list but their own. */
export function checklistActions(engine: Engine) {
  function changeOwn(rule: (family: Family, childId: string, now: Moment) => Family) {
    const { session } = engine.state.getState();
    return engine.change('anyone', (family, now) => {
      if (session.role !== 'child') throw new Refusal('Enter your PIN first');
      return rule(family, session.childId, now);
    });
  }

  return {
    openToday: () => changeOwn(openDay),

    toggleTask: (taskId: string, listDate: DateKey) =>
      changeOwn((family, childId, now) => toggleTask(family, childId, taskId, listDate, now)),

    markCelebrated: (date: DateKey) =>
      changeOwn((family, childId) => markCelebrated(family, childId, date)),
  };
}
