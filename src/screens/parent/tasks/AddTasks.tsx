import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SLOT_LABELS } from '@/components/labels';
import { Section } from '@/components/Section';
import { Txt } from '@/components/Txt';
import { useActions, useChild, useFamily } from '@/hooks/useAppStore';
import { useField, useForm } from '@/hooks/useForm';
import type { RouteProps } from '@/navigation/routes';
import { inSlot } from '@/rules/days/day';
import type { Change } from '@/rules/family/changes';
import { isolate, plural } from '@/rules/input/text';
import { distinctTasks, findTaskLike, taskLimitProblem } from '@/rules/tasks/tasks';
import { ChildChips } from '@/screens/parent/components/ChildChips';
import { Editor } from '@/screens/parent/components/Editor';
import { TaskCheckbox } from '@/screens/parent/components/TaskCheckbox';
import { toggled } from '@/screens/parent/components/toggled';
import { whenText } from '@/screens/parent/components/weekdays';
import { SLOTS, type Task } from '@/types/family';
import { COMMON_TASKS, siblingsWithTasks } from './taskSources';
import { useEditEffect } from './useEditEffect';

/** Adds the ticked ones of the common tasks, or of a sibling's, in one save. */
export function AddTasks({ route }: RouteProps<'AddTasks'>) {
  const { childId, source } = route.params;
  const { apply, newId } = useActions();
  // As the child was on opening, so that rows do not change while the screen slides away.
  const [child] = useState(useChild(childId));
  const siblings = siblingsWithTasks(useFamily(), childId);
  const [siblingId, setSiblingId] = useState(siblings[0]?.id);

  const form = useForm({ ids: [] as string[] });
  const { value: ids, onChange: setIds } = useField(form.field('ids'));

  const sibling = source === 'sibling' ? siblings.find(({ id }) => id === siblingId) : undefined;
  const offered = sibling?.tasks ?? COMMON_TASKS;
  const isNew = (task: Task) => !findTaskLike(child.tasks, task);
  const available = offered.filter(isNew);
  const availableIds = available.map(({ id }) => id);
  // Ticks under every sibling count, and a task that two of them have is added once.
  const everyTask = sibling ? siblings.flatMap(({ tasks }) => tasks) : offered;
  const chosen = distinctTasks(everyTask.filter(({ id }) => ids.includes(id)));
  const isAll = availableIds.every((id) => ids.includes(id));
  const elsewhere = ids.filter((id) => !availableIds.includes(id));
  const changeWith = (idOf: (index: number) => string): Change => ({
    kind: 'saveTasks',
    tasks: chosen.map((task, index) => ({ ...task, id: idOf(index) })),
  });
  const effect = useEditEffect(childId, changeWith(String));
  const adds =
    chosen.length === 0 ? 'Tick the tasks to add' : `Save adds ${plural(chosen.length, 'task')}`;

  return (
    <Editor
      title={sibling ? 'Copy from a sibling' : 'Common tasks'}
      form={form}
      save={() => apply([childId], changeWith(newId))}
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
              onPress={() => setIds(isAll ? elsewhere : [...elsewhere, ...availableIds])}
            />
          )}
        </>
      )}
      {SLOTS.filter((slot) => inSlot(offered, slot).length > 0)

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
                    isOn={ids.includes(task.id)}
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
