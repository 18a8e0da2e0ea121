import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Problem } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Txt } from '@/components/Txt';
import { useActions, useFromFamily } from '@/hooks/useAppStore';
import { useSubmit } from '@/hooks/useSubmit';
import { isBackupDue } from '@/rules/recovery/backupReminder';
import { colour } from '@/theme/tokens';

export function BackupReminder() {
  const { saveBackup, putOffBackup } = useActions();
  const isDue = useFromFamily(isBackupDue);
  const hasBackup = useFromFamily(({ household }) => household.lastBackupAt !== null);
  const { submit, failure } = useSubmit();
  if (!isDue) return null;
  return (
    <Card>
      <Txt color={colour.softInk}>
        {hasBackup ? 'The last backup is over a month old.' : 'No backup has been saved yet.'}
      </Txt>
      <Row gap="sm" wraps>
        <Button isCompact look="plain" label="In a month" onPress={() => submit(putOffBackup)} />
        <Button
          isCompact
          look="secondary"
          label="Save a backup"
          onPress={() => submit(saveBackup)}
        />
      </Row>
      <Problem message={failure?.message} />
    </Card>
  );
}
