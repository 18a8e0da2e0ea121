import isEqual from 'fast-deep-equal';
import { useState, useSyncExternalStore } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Failure, Outcome } from '@/rules/input/refusal';
import { useActions } from './useAppStore';

interface FormState<Draft> {
  start: Draft;
  draft: Draft;
  submitted: Draft;
  failure: Failure | null;
  isBusy: boolean;
}

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string | undefined;
  /** Set on the first field with a fault. Each new value scrolls that field into view. */
  revealOn?: Failure | undefined;
}

/** One field of a form, for a control to follow with `useField`. */
export interface FormField<Value> {
  subscribe: (listener: () => void) => () => void;
  read: () => FieldBinding<Value>;
}

const faultsOf = ({ failure }: FormState<unknown>) => Object.keys(failure?.fields ?? {});

export const isEdited = ({ draft, start }: FormState<unknown>): boolean => !isEqual(draft, start);

function createForm<Draft extends object>(start: Draft, noteTouch: () => void) {
  const state = createStore<FormState<Draft>>(() => ({
    start,
    draft: start,
    submitted: start,
    failure: null,
    isBusy: false,
  }));

  function edit(patch: Partial<Draft>) {
    // The keyboard's touches never reach the app.
    noteTouch();
    state.setState((current) => ({
      draft: { ...current.draft, ...patch },
      // A lone fault may be mended in another field. Of several, each stays until its own is edited.
      failure: faultsOf(current).length > 1 ? current.failure : null,
    }));
  }

  // They keep their identity, so that a memoised control does not redraw.
  const setters: Record<string, (value: unknown) => void> = {};

  function field<Name extends keyof Draft & string>(name: Name): FormField<Draft[Name]> {
    const onChange = (setters[name] ??= (value) =>
      edit({ ...state.getState().draft, [name]: value }));
    function read() {
      const current = state.getState();
      const { draft, submitted, failure } = current;
      return {
        value: draft[name],
        onChange,
        error: draft[name] === submitted[name] ? failure?.fields[name] : undefined,
        revealOn: failure && name === faultsOf(current)[0] ? failure : undefined,
      };
    }
    return { subscribe: state.subscribe, read };
  }

  async function submit(
    action: (draft: Draft) => Promise<Outcome>,
    onDone?: (draft: Draft) => void,
  ) {
    const { draft, isBusy } = state.getState();
    if (isBusy) return;
    state.setState({ submitted: draft, isBusy: true });
    const outcome = await action(draft);
    state.setState(
      outcome.ok
        ? { isBusy: false, failure: null, start: draft }
        : { isBusy: false, failure: outcome },
    );
    if (outcome.ok) onDone?.(draft);
  }

  return {
    state,
    edit,
    field,
    submit,
    startAgain: (next: Draft) => state.setState({ start: next, draft: next }),
  };
}

export type Form<Draft extends object> = ReturnType<typeof createForm<Draft>>;

/**
 * Holds what was typed, outside React, so that a key redraws only what follows that field. The rules
 * validate it, and their refusals land beside the fields.
 */
export function useForm<Draft extends object>(initial: Draft): Form<Draft> {
  const { noteTouch } = useActions();
  return useState(() => createForm(initial, noteTouch))[0];
}

export function useField<Value>({ subscribe, read }: FormField<Value>): FieldBinding<Value> {
  const steadyRead = useShallow(read);
  return useSyncExternalStore(subscribe, () => steadyRead(undefined));
}

type Followed<Draft> = {
  state: Pick<StoreApi<FormState<Draft>>, 'getState' | 'getInitialState' | 'subscribe'>;
};

export const useDraft = <Draft, Value>(
  form: Followed<Draft>,
  select: (draft: Draft) => Value,
): Value =>
  useStore(
    form.state,
    useShallow(({ draft }) => select(draft)),
  );

export const useIsBusy = (form: Followed<unknown>): boolean =>
  useStore(form.state, ({ isBusy }) => isBusy);

/** A failure that belongs to no field, such as a failed save. */
export const useProblem = (form: Followed<unknown>): string | undefined =>
  useStore(form.state, (state) =>
    faultsOf(state).length > 0 ? undefined : state.failure?.message,
  );
