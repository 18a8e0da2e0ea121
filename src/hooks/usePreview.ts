import { useMemo } from 'react';
import { previewChange, type Change, type Preview } from '@/rules/family/changes';
import { useAppState, useFamily } from './useAppStore';

/** What a change would do to each child. Empty while there is none, or it would be refused. */
export function usePreview(childIds: string[], change: Change | null): Preview[] {
  const family = useFamily();
  const now = useAppState((state) => change && state.now);
  // As text, so that a caller can write the change in place without it being redone each render.
  const request = JSON.stringify([childIds, change]);
  return useMemo(() => {
    const [ids, asked] = JSON.parse(request) as [string[], Change | null];
    const outcome = asked && now && previewChange(family, ids, asked, now);
    return outcome?.ok ? outcome.value : [];
  }, [family, now, request]);
}
