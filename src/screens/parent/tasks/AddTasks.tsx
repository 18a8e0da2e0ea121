import { useEffect, useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SLOT_LABELS } from '@/components/labels';
import { Section } from '@/components/Section';
import { Txt } from '@/components/Txt';
import { useActions, useChild, useFamily } from '@/hooks/useAppStore';
import { useForm } from '@/hooks/useForm';
import { useHasPainted } from '@/hooks/useAfterPaint';
import type { RouteProps } from '@/navigation/routes';
import type { Change } from '@/rules/family/changes';
import { inSlot } from '@/rules/days/day';
import { hasTaskLike, taskLimitProblem } from '@/rules/tasks/tasks';
import { isolate, plural } from '@/rules/input/text';
import { ChildChips } from '@/screens/parent/components/ChildChips';
import { Editor } from '@/screens/parent/components/Editor';
import { TaskCheckbox } from '@/screens/parent/components/TaskCheckbox';
import { toggled } from '@/screens/parent/components/toggled';
import { whenText } from '@/screens/parent/components/weekdays';
import { SLOTS } from '@/types/family';
import { COMMON_TASKS, siblingsWithTasks } from './taskSources';
import { useEditEffect } from './useEditEffect';

/** Adds the ticked ones of the common tasks, or of a sibling's, in one save. */
export function AddTasks({ navigation, route }: RouteProps<'AddTasks'>) {
  const { childId, source } = route.params;
  const { apply, newId } = useActions();
  // As the child was on opening, so that rows do not change while the screen slides away.
  const [child] = useState(useChild(childId));
  const siblings = siblingsWithTasks(useFamily(), childId);
  const [siblingId, setSiblingId] = useState(siblings[0]?.id);
  const [isSaved, setIsSaved] = useState(false);
  const hasPainted = useHasPainted();
  const form = useForm({ ids: [] as string[] });
  const { value: ids, onChange: setIds } = form.field('ids');

  const sibling = source === 'sibling' ? siblings.find(({ id }) => id === siblingId) : undefined;
  const offered = sibling?.tasks ?? COMMON_TASKS;
  const available = offered.filter((task) => !hasTaskLike(child, task));
  const chosen = available.filter(({ id }) => ids.includes(id));
  const isAll = chosen.length === available.length;
  const changeWith = (idOf: (index: number) => string): Change => ({
    kind: 'saveTasks',
    tasks: chosen.map((task, index) => ({ ...task, id: idOf(index) })),
  });
  const effect = useEditEffect(childId, isSaved ? null : changeWith(String));
  const adds =
    chosen.length === 0 ? 'Tick the tasks to add' : `Save adds ${plural(chosen.length, 'task')}`;

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Editor
      title={sibling ? 'Copy from a sibling' : 'Common tasks'}
      form={form}
      isSaved={isSaved}
      onSave={() =>
        form.submit(
          () => apply([childId], changeWith(newId)),
          () => setIsSaved(true),
        )
      }
      outlook={
        <Txt kind="small" centred>
          {taskLimitProblem(child, chosen.length) ??
            `${adds} for ${isolate(child.name)}. ${effect?.text ?? ''}`.trim()}
        </Txt>
      }
    >
      {sibling && (
        <>
          <ChildChips
            picks="one"
            profiles={siblings}
            chosenIds={[sibling.id]}
            onChange={([id]) => setSiblingId(id)}
          />
          {available.length > 0 && (
            <Button
              label={isAll ? 'Untick all' : 'Tick all'}
              look="secondary"
              onPress={() => setIds(isAll ? [] : available.map(({ id }) => id))}
            />
          )}
        </>
      )}
      {SLOTS.filter((slot) => inSlot(offered, slot).length > 0)
        .slice(0, hasPainted ? undefined : 1)
        .map((slot) => (
          <Section key={slot} title={SLOT_LABELS[slot]}>
            <Card>
              {inSlot(offered, slot).map((task) => {
                const isThere = !available.includes(task);
                return (
                  <TaskCheckbox
                    key={task.id}
                    task={task}
                    detail={isThere ? 'Already added' : whenText(task)}
                    disabled={isThere}
                    isOn={chosen.includes(task)}
                    onPress={() => setIds(toggled(ids, task.id))}
                  />
                );
              })}
            </Card>
          </Section>
        ))}
    </Editor>
  );
}
