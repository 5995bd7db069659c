import { once } from 'node:events';
import { request } from 'node:http';

/** Starts a batch whose body never ends, and resolves once the server has read its head. Returns the request. */
export async function stallUpload({ url }, { token }, declaredBytes = 100_000) {
  const upload = request(`${url}/api/records/batch`, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'content-length': declaredBytes,
      expect: '100-continue',
    },
  });
  upload.on('error', () => {}).flushHeaders();
  await once(upload, 'continue');
  upload.write('{"records":[');
  return upload;
}
