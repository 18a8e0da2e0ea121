import { previewChange, type Change, type Preview } from '@/rules/family/changes';
import { useAppState, useAppStore, useToday } from './useAppStore';

/** What a change would do to each child, or why it would be refused. */
export function usePreview(
  childIds: string[],
  change: Change | null,
): { previews: Preview[]; refusal?: string } {
  const { state } = useAppStore();
  const family = useAppState((current) => change && current.family);
  // Of the moment, only its date can alter a result.
  useToday();
  if (!change || !family) return { previews: [] };
  const outcome = previewChange(family, childIds, change, state.getState().now);
  return outcome.ok ? { previews: outcome.value } : { previews: [], refusal: outcome.message };
}
