import testLogin from '../../testLogin.json';
import { createFieldProblem, createNotAdminProblem, Problem, Reply } from '../responses';
import { buildId, CURRENT_DATE, FIXTURE_TIMESTAMP, requireFields } from '../tables';

export const RESET_CODE = 'p3fh-8wzc-m6ta';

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
  business: { currency: 'USD', timeZone: 'UTC', currentDate: CURRENT_DATE, paymentTermDays: 30 },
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

const getPassword = (tables, email) =>
  tables.passwordChanges.findLast((change) => change.email === email)?.password ??
  testLogin.password;

function storePassword(tables, email, body) {
  requireFields(body, ['newPassword']);
  tables.passwordChanges.push({ email, password: body.newPassword });
  return new Reply(204);
}

export const authResource = {
  fixtures: {
    admins: [FAKE_LOGINS.admin, FAKE_LOGINS.otherAdmin].map(buildProfile),
    sessions: [],
    passwordChanges: [],
  },
  routes: {
    'POST /auth/login': ({ tables, body: { email, password } }) => {
      const isKnown = Object.values(FAKE_LOGINS).some((login) => login.email === email);
      if (isKnown && password === getPassword(tables, email)) return issueTokens(tables, email);
      throw new Problem(401, 'invalid_credentials', 'The email or password is incorrect.');
    },
    'POST /auth/refresh': ({ tables, body }) =>
      issueTokens(tables, findSession(tables, 'refreshToken', body.refreshToken).email),
    'POST /auth/logout': () => new Reply(204),
    'POST /auth/forgot': ({ body }) => {
      requireFields(body, ['email']);
      return new Reply(202);
    },
    'POST /auth/reset': ({ tables, body }) => {
      if (body.code === RESET_CODE) return storePassword(tables, body.email, body);
      throw createFieldProblem('code', 'This code is wrong or has expired.');
    },
    'GET /me': ({ admin }) => admin,
    'PUT /me': ({ admin, body }) => {
      requireFields(body, ['name']);
      return Object.assign(admin, { name: body.name });
    },
    'POST /me/password': ({ tables, admin: { email }, body }) => {
      if (body.currentPassword !== getPassword(tables, email)) {
        throw createFieldProblem('currentPassword', 'This is not your current password.');
      }
      return storePassword(tables, email, body);
    },
  },
};
