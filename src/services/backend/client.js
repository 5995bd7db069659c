// Carries the app's calls to its own server, and turns every failure into a BackendError.
import { BackendError } from './BackendError.js';
import { callsThrough } from './calls.js';

const TIMEOUT_MS = 20_000;

// No first screen waits for the network, so axios stays out of the first bundle.
const send = async (config) => (await import('axios')).default.request(config);

function toBackendError({ response }) {
  const { error, message } = response?.data ?? {};
  if (typeof error === 'string') return new BackendError(error, { status: response.status, message });
  // A proxy or a captive portal answered in the server's place.
  return new BackendError(response?.status === 413 ? 'too_large' : 'unreachable', { status: response?.status });
}

/** `onUnauthorized` runs when the server no longer accepts the token. */
export function createBackend({ address, token, onUnauthorized }) {
  const defaults = {
    baseURL: `${address}/api`,
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  };

  async function request(method, url, options) {
    const response = await send({ ...defaults, method, url, ...options }).catch((failure) => {
      const error = toBackendError(failure);
      if (error.code === 'unauthorized') onUnauthorized?.();
      throw error;
    });
    if (response.status !== 204 && typeof response.data !== 'object') throw toBackendError({ response });
    return response.data;
  }

  return callsThrough(request);
}
