import { replaceEqualDeep } from '@tanstack/react-query';

import { getProfile, logIn } from '../api/auth';
import { createApiClient } from '../api/client';
import { deleteStoredCache, openQueryCache, readCacheOwner } from '../api/queryCache';
import { IDLE_TIMEOUT_MINUTES } from '../constants/session';
import { hideToast } from '../utils/toasts';

const IDLE_TIMEOUT_MS = IDLE_TIMEOUT_MINUTES * 60_000;

/**
 * The sign-in state. After an idle or expired session, `admin` and `cache` remain while
 * `isSignedIn` is false, so that the same administrator can continue where they were.
 */
export function createSessionStore({ apiUrl, apiAdapter, deleteExportedFiles }) {
  const api = createApiClient({ baseUrl: apiUrl, adapter: apiAdapter, onSessionEnded: endSession });
  const listeners = new Set();
  let state = { isSignedIn: false, admin: null, cache: null, endReason: null };
  let lastActivityAt = 0;
  let profileRefresh = null;

  function updateState(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  const deleteStoredData = () => Promise.allSettled([deleteStoredCache(), deleteExportedFiles()]);

  async function switchCache(admin) {
    state.cache?.close();
    const owner = `${apiUrl} ${admin.id}`;
    if ((await readCacheOwner()) !== owner) await deleteStoredData();
    return openQueryCache(owner);
  }

  async function signIn(credentials) {
    api.startSession(await api.sendPublic(logIn(credentials)));
    try {
      const admin = await api.send(getProfile());
      const cache = admin.id === state.admin?.id ? state.cache : await switchCache(admin);
      lastActivityAt = Date.now();
      hideToast();
      updateState({ isSignedIn: true, admin, cache, endReason: null });
    } catch (error) {
      api.endSession();
      throw error;
    }
  }

  /** @param {'idle' | 'expired' | 'forbidden' | 'signedOut'} endReason */
  function endSession(endReason) {
    api.endSession();
    hideToast();
    if (endReason === 'idle' || endReason === 'expired') {
      updateState({ isSignedIn: false, endReason });
      return;
    }
    state.cache?.close();
    deleteStoredData();
    updateState({ isSignedIn: false, admin: null, cache: null, endReason });
  }

  /** Returns whether the session was idle. Setting the phone's clock back does not extend it. */
  function endSessionIfIdle() {
    const isIdle = state.isSignedIn && Math.abs(Date.now() - lastActivityAt) >= IDLE_TIMEOUT_MS;
    if (isIdle) endSession('idle');
    return isIdle;
  }

  function updateAdmin(profile) {
    const admin = replaceEqualDeep(state.admin, profile);
    if (admin !== state.admin) updateState({ admin });
  }

  const actions = {
    api,
    signIn,
    signOut: () => endSession('signedOut'),
    endSessionIfIdle,
    updateAdmin,

    /** Records a touch or keystroke. Returns false if it came after the idle timeout. */
    recordActivity() {
      if (endSessionIfIdle()) return false;
      lastActivityAt = Date.now();
      return true;
    },

    /**
     * Reads the profile and the business date again. Concurrent callers share one request, and on
     * failure the last values stay.
     */
    refreshAdmin() {
      profileRefresh ??= api
        .send(getProfile())
        .then(updateAdmin, () => {})
        .finally(() => (profileRefresh = null));
      return profileRefresh;
    },
  };

  return {
    actions,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
