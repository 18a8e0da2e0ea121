import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseCases } from '@tools/replay/cases';
import { replayCase } from '@tools/replay/replayCase';
import breakCases from '../fixtures/break-cases.json';
import edgeCases from '../fixtures/edge-cases.json';
import fairnessCases from '../fixtures/fairness-cases.json';
import mendingCases from '../fixtures/mending-cases.json';
import streakCases from '../fixtures/streak-cases.json';
import { addAva, finishOn, playerAfter, ZONE } from '../histories';
import { NaiveChild } from './NaiveChild';

describe.each(
  parseCases([...streakCases, ...mendingCases, ...fairnessCases, ...breakCases, ...edgeCases]),
)('$name', (oneCase) => {
  const expected = oneCase.steps.filter((step) => step.do === 'look').map((step) => step.expect);

  test('as written', async () => {
    expect((await replayCase(oneCase)).looks).toEqual(expected);
  });

  test('with a move to a new device before each look', async () => {
    const steps = oneCase.steps.flatMap((step) =>
      step.do === 'look' ? [{ do: 'moveDevice' }, step] : step,
    );
    expect((await replayCase({ ...oneCase, steps })).looks).toEqual(expected);
  });

  test('in the naive model', () => {
    const naive = new NaiveChild(oneCase.steps[0].at.slice(0, 10));
    const looks = oneCase.steps.flatMap((step) => {
      naive.play(step);
      return step.do === 'look' ? naive.look() : [];
    });
    expect(looks).toEqual(expected);
  });
});

test.each([
  [false, true],
  [true, false],
])('a move with savesFail %s changes the device: %s', async (savesFail, isMoved) => {
  const player = await playerAfter([...addAva(), ...finishOn(1)]);
  const { device } = player;
  await player.play({ do: 'moveDevice', savesFail });
  expect(player.device !== device).toBe(isMoved);
  expect(player.look().coins).toBe(5);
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
