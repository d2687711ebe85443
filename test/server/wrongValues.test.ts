import { afterAll, expect, test } from 'vitest';
import { routes } from '../../backend/src/routes';
import { startTestServer } from '../support/server';
import { entitledUser, validInput } from './validCalls';

const server = await startTestServer();
afterAll(server.close);

const WRONG_VALUES = [null, -0.5, 1e300, '', '\ud800', 'A'.repeat(400), [[]], { toString: 1 }];

/** Every copy of `value` that has one part, at any depth, swapped for a wrong one. */
function* damaged(value) {
  if (typeof value !== 'object' || value === null) return;
  for (const [key, part] of Object.entries(value)) {
    for (const wrong of [...WRONG_VALUES, ...damaged(part)]) {
      yield Array.isArray(value) ? value.with(Number(key), wrong) : { ...value, [key]: wrong };
    }
  }
}

const asQuery = (input) =>
  Object.fromEntries(Object.entries(input).map(([key, value]) => [key, JSON.stringify(value)]));

test.each(routes.map(({ contract }) => contract))(
  '$method $path takes a valid request, and no wrong value in it breaks the server',
  async (contract) => {
    const user = await entitledUser(server);
    const input = await validInput(server, user, contract);
    await expect(server.call(contract, input, user.token)).resolves.toBeDefined();

    for (const wrong of damaged(input)) {
      const sent = contract.method === 'post' ? wrong : asQuery(wrong);
      const status = await server.call(contract, sent, user.token).then(
        () => 200,
        (refusal) => refusal.status,
      );
      expect(status, JSON.stringify(wrong)).toBeLessThan(500);
    }
  },
);
