import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a long command. It says what it is `doing`, and says so again whenever the command has been silent for a while. */
export async function runAloud(doing, command, { env, stdout = 'pipe', silenceMs = 15_000 } = {}) {
  console.error(`${doing}…`);
  const began = Date.now();
  const sayAgain = () => console.error(`${doing}: ${Math.round((Date.now() - began) / 1000)} s so far`);
  const silence = setInterval(sayAgain, silenceMs);
  const child = spawn(command, { shell: true, env, stdio: ['ignore', stdout, 'pipe'] });
  for (const output of [child.stdout, child.stderr]) output?.on('data', () => silence.refresh()).pipe(process.stderr);
  const [status] = await once(child, 'close');
  clearInterval(silence);
  if (status === 0) return;
  console.error(`${doing} failed. To see it again, run: ${command}`);
  process.exit(1);
}
