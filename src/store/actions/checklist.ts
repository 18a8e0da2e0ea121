import { markCelebrated, openChecklist, toggleTask } from '@/rules/days/checklist';
import { updateChild, type ChildRule } from '@/rules/family/children';
import { dismissNews } from '@/rules/family/news';
import type { Engine } from '@/store/engine';
import type { DateKey, News } from '@/types/family';

/** These take no child id, so a child can reach no list but their own. */
export function checklistActions(engine: Engine) {
  const changeOwn = (rule: ChildRule) =>
    engine.change('child', (family, now, { childId }) => updateChild(family, childId, rule, now));

  return {
    openToday: () => changeOwn(openChecklist),

    toggleTask: (taskId: string, listDate: DateKey) =>
      changeOwn((child, now) => toggleTask(child, taskId, listDate, now)),

    markCelebrated: (date: DateKey) => changeOwn((child, now) => markCelebrated(child, date, now)),

    dismissNews: (item: News) => changeOwn((child) => dismissNews(child, item)),
  };
}
