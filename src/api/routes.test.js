import { readdirSync } from 'node:fs';

import { FAKE_ROUTES } from '../../dev/fakeApi/createFakeServer';
import { findOperation, listOperations } from '../test/openApiContract';

const INFRASTRUCTURE_PATTERN = /^(ApiError|client|liveUpdates|query\w+|requests|transport)\.js$/;

const builders = readdirSync(__dirname)
  .filter((name) => /^\w+\.js$/.test(name) && !INFRASTRUCTURE_PATTERN.test(name))
  .flatMap((name) => Object.entries(require(`./${name}`)))
  .filter(([, exported]) => typeof exported === 'function');

test.each(builders)('%s builds a route of openapi.json', (_, buildRequest) => {
  expect(findOperation(buildRequest('id', {}))).toBeDefined();
});

test('the fake API has every route of openapi.json except the health check', () => {
  const routes = listOperations().map((route) => route.replace(/{\w+}/, '{id}'));

  expect([...Object.keys(FAKE_ROUTES), 'GET /health'].sort()).toEqual(routes.sort());
});
