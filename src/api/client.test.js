import { createFakeApi } from '../../dev/fakeApi';
import { FAKE_LOGINS } from '../../dev/fakeApi/resources/auth';
import { getProfile, logIn } from './auth';
import { createApiClient } from './client';
import { listDealers } from './dealers';

async function createSignedInClient() {
  const fakeApi = createFakeApi();
  const onSessionEnded = jest.fn();
  const api = createApiClient({ adapter: fakeApi.adapter, onSessionEnded });
  api.startSession(await api.sendPublic(logIn(FAKE_LOGINS.admin)));
  const countRequests = (url) => fakeApi.requests.filter((request) => request.url === url).length;
  return { api, onSessionEnded, countRequests, ...fakeApi };
}

test('overlapping 401s cause one refresh', async () => {
  const { api, tables, countRequests } = await createSignedInClient();
  tables.sessions[0].accessToken = null;

  await Promise.all([api.send(getProfile()), api.send(listDealers()), api.send(listDealers())]);

  expect(countRequests('/auth/refresh')).toBe(1);
});

test('a refused refresh ends the session as expired', async () => {
  const { api, tables, onSessionEnded } = await createSignedInClient();
  tables.sessions = [];

  await expect(api.send(getProfile())).rejects.toMatchObject({ isSilent: true });

  expect(onSessionEnded).toHaveBeenCalledWith('expired');
});

test('an unreachable server does not end the session', async () => {
  const { api, switches, onSessionEnded } = await createSignedInClient();
  switches.isUnreachable = true;

  await expect(api.renewSession()).rejects.toMatchObject({ code: 'unreachable' });

  expect(onSessionEnded).not.toHaveBeenCalled();
});

test('no protected request is sent without a session', async () => {
  const { api, countRequests } = await createSignedInClient();
  api.endSession();

  await expect(api.send(getProfile())).rejects.toMatchObject({ code: 'session_ended' });

  expect(countRequests('/me')).toBe(0);
});

test('a response that belongs to an earlier session is discarded', async () => {
  const { api } = await createSignedInClient();
  const otherTokens = await api.sendPublic(logIn(FAKE_LOGINS.otherAdmin));

  const pendingProfile = api.send(getProfile());
  api.startSession(otherTokens);

  await expect(pendingProfile).rejects.toMatchObject({ code: 'session_ended' });
});

test('a refused download reports the server’s message', async () => {
  const { api, switches } = await createSignedInClient();
  switches.forcedStatus = 403;

  await expect(api.downloadCsv(listDealers())).rejects.toThrow('Not an authorised administrator.');
});
