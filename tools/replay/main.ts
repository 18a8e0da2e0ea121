import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseCases } from './cases';
import { replayCase } from './replayCase';

async function main(file: string | undefined) {
  if (!file) throw new Error('Usage: npm run -s replay -- FILE');
  // npm runs scripts in the project's root, and names the folder that it was called from.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', file));
  for (const oneCase of parseCases(JSON.parse(new TextDecoder().decode(bytes)))) {
    const { looks, differences } = await replayCase(oneCase);
    console.log(JSON.stringify({ name: oneCase.name, looks }));
    for (const difference of differences) console.error(difference);
    if (differences.length > 0) process.exitCode = 1;
  }
}

main(process.argv[2]).catch((error: unknown) => {
  console.error(`replay: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 2;
});
