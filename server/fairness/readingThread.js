import { once } from 'node:events';
import { workerData } from 'piscina';
import { connectToRead } from '../db/open.js';

const db = connectToRead(workerData);

const askThrough =
  (port) =>
  async (...args) => {
    port.postMessage(args);
    const [{ answer, error }] = await once(port, 'message');
    if (error) throw error;
    return answer;
  };

export default async function runReading({ href, input, port }) {
  const { default: reading } = await import(href);
  return reading(db, input, port && askThrough(port)).finally(() => port?.close());
}
