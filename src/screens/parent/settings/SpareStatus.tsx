import { useState } from 'react';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { ParentPinField } from '@/components/ParentPinField';
import { Txt } from '@/components/Txt';
import { useActions, useAppState, useToday } from '@/hooks/useAppStore';
import { FamilySummary } from '@/screens/recovery/FamilySummary';

/** Says nothing while the spare copy keeps up. */
export function SpareStatus() {
  const { dropEarlierFamily } = useActions();
  const isFailing = useAppState((state) => state.isSpareFailing);
  const earlier = useAppState((state) =>
    state.family?.household.isSpareUnread ? state.earlierFamily : null,
  );
  const today = useToday();
  const [isDropping, setIsDropping] = useState(false);
  const profiles = earlier?.holdings.family?.children;
  if (!profiles) {
    return (
      isFailing && (
        <Notice
          text={
            'The spare copy is failing\nYour data is saved, but has no second copy that is up to date. Save a backup, and free some space.'
          }
        />
      )
    );
  }
  const summary = (
    <FamilySummary title="In the spare copy" profiles={profiles} asOf={earlier.copiedOn ?? today} />
  );
  return (
    <>
      <Notice
        text={
          'The spare copy holds an earlier family\nTo go back to it, erase all data below: that leaves it, and offers it next. Until then, or until you delete it, the present family has no spare copy.'
        }
      />
      {summary}

      <Button label="Delete that family" look="warning" onPress={() => setIsDropping(true)} />
      {isDropping && (
        <ConfirmDialog
          title="Delete that family?"
          confirmLabel="Delete"
          look="destructive"
          fields={{ currentPin: '' }}
          onConfirm={dropEarlierFamily}
          onClose={() => setIsDropping(false)}
        >
          {({ field }) => (
            <>
              {summary}
              <Txt>This cannot be undone.</Txt>
              <ParentPinField label="That family's parent PIN" field={field('currentPin')} />
            </>
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
