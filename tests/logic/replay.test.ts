import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseCases } from '@tools/replay/cases';
import { replayCase } from '@tools/replay/replayCase';
import edgeCases from '../fixtures/edge-cases.json';
import streakCases from '../fixtures/streak-cases.json';
import { addAva, finishOn, ZONE } from '../histories';

test.each(parseCases([...streakCases, ...edgeCases]))('$name', async (oneCase) => {
  const expected = oneCase.steps.filter((step) => step.do === 'look').map((step) => step.expect);
  expect((await replayCase(oneCase)).looks).toEqual(expected);
});

describe('the replay command', () => {
  const folder = mkdtempSync(join(tmpdir(), 'replay-'));
  afterAll(() => rmSync(folder, { recursive: true }));

  function replay(lastStep) {
    const file = join(folder, 'cases.json');
    const steps = [...addAva(), ...finishOn(1), lastStep];
    writeFileSync(file, JSON.stringify([{ name: 'One', zone: ZONE, other: 1, steps }]));
    return spawnSync(`npm run -s replay -- "${file}"`, { encoding: 'utf8', shell: true });
  }
  const LINE = '{"name":"One","looks":[{"streak":1,"best":1,"coins":5,"week":"------C"}]}\n';

  test('prints one line for a case', () => {
    expect(replay({ do: 'look' })).toMatchObject({ status: 0, stdout: LINE, stderr: '' });
  });

  test('exits with 1 and names a difference', () => {
    expect(replay({ do: 'look', expect: { streak: 2 } })).toMatchObject({
      status: 1,
      stdout: LINE,
      stderr: 'One, step 5: streak is 1, expected 2\n',
    });
  });

  test('names the place of a step that it cannot read', () => {
    const { status, stderr } = replay({ do: 'look', at: '2027-02-30T07:00' });
    expect(status).toBe(2);
    expect(stderr).toMatch(/No such date[^]*0\.steps\.4\.at/);
  });
});
