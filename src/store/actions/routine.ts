import { adjustCoins } from '@/rules/coins';
import type { AdjustmentDraft, RejectionDraft, TaskDraft } from '@/rules/inputs';
import { rejectDay, verificationParts, verifyDay, type DayRef } from '@/rules/review';
import { deleteTask, effectsOfEdit, saveTask, type TaskRef } from '@/rules/tasks';
import type { Engine } from '@/store/engine';

/** What a parent does to tasks, days and coins. */
export function routineActions(engine: Engine) {
  return {
    previewTask: (ref: TaskRef, draft: TaskDraft) =>
      engine.runAs('parent', (family, now) =>
        effectsOfEdit(family, saveTask(family, ref, draft, now), ref.childId, now),
      ),

    saveTask: (ref: TaskRef, draft: TaskDraft) =>
      engine.change('parent', (family, now) => saveTask(family, ref, draft, now)),

    deleteTask: (ref: TaskRef) =>
      engine.change('parent', (family, now) => deleteTask(family, ref, now)),

    verifyDay: (ref: DayRef) =>
      engine.change('parent', (family, now) => verifyDay(family, ref, now)),

    /** Commits in parts, so a failure leaves the later days waiting and every day whole. */
    verifyAll: () =>
      engine.runAs('parent', async (family, now) => {
        let before = family;
        for (const part of verificationParts(family, now.today)) {
          const after = part.reduce((next, ref) => verifyDay(next, ref, now), before);
          await engine.commit(before, after);
          await engine.writer.tidy();
          before = after;
        }
      }),

    rejectDay: (ref: DayRef, draft: RejectionDraft) =>
      engine.change('parent', (family, now) => rejectDay(family, ref, draft, now)),

    adjustCoins: (childId: string, draft: AdjustmentDraft) =>
      engine.change('parent', (family, now) => adjustCoins(family, childId, draft, now)),
  };
}
