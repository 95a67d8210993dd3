import testLogin from '../../testLogin.json';
import { createNotAdminProblem, Problem, Reply } from '../responses';
import { buildId, CURRENT_DATE, FIXTURE_TIMESTAMP } from '../tables';

/** All share the test login's password. The last account is not an administrator. */
export const FAKE_LOGINS = {
  admin: testLogin,
  otherAdmin: { ...testLogin, name: 'Sam Okoro', email: 'sam@example.com' },
  dealer: { ...testLogin, name: null, email: 'leeds@example.com' },
};

const buildProfile = ({ name, email }, index) => ({
  id: buildId(1, index),
  authUid: buildId(2, index),
  name,
  email,
  active: true,
  createdAt: FIXTURE_TIMESTAMP,
  business: { currency: 'USD', timeZone: 'UTC', currentDate: CURRENT_DATE },
});

let tokenCount = 0;

function issueTokens(tables, email) {
  const session = {
    email,
    accessToken: `access-${++tokenCount}`,
    refreshToken: `refresh-${tokenCount}`,
  };
  tables.sessions.push(session);
  return { accessToken: session.accessToken, refreshToken: session.refreshToken, expiresIn: 300 };
}

function findSession(tables, tokenField, token) {
  const session = tables.sessions.find((candidate) => candidate[tokenField] === token);
  if (!session) throw new Problem(401, 'token_expired', 'Your session has ended. Sign in again.');
  return session;
}

export function authenticateAdmin(tables, authorization) {
  if (!authorization) throw createNotAdminProblem();
  const { email } = findSession(tables, 'accessToken', authorization.replace('Bearer ', ''));
  const admin = tables.admins.find((candidate) => candidate.email === email);
  if (!admin) throw createNotAdminProblem();
  return admin;
}

export const authResource = {
  createTables: () => ({
    admins: [FAKE_LOGINS.admin, FAKE_LOGINS.otherAdmin].map(buildProfile),
    sessions: [],
  }),
  routes: {
    'POST /auth/login': ({ tables, body: { email, password } }) => {
      const isKnown = Object.values(FAKE_LOGINS).some((login) => login.email === email);
      if (isKnown && password === testLogin.password) return issueTokens(tables, email);
      throw new Problem(401, 'invalid_credentials', 'Wrong email or password.');
    },
    'POST /auth/refresh': ({ tables, body }) =>
      issueTokens(tables, findSession(tables, 'refreshToken', body.refreshToken).email),
    'POST /auth/logout': () => new Reply(204),
    'GET /me': ({ admin }) => admin,
  },
};
