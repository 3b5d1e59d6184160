import { createHash } from 'node:crypto';
import { api } from '@workshop/core/api';
import { expect, test } from 'vitest';
import { z } from 'zod';

test('the outline matches the routes; `npx vitest run outline -u` rewrites it', async () => {
  const stored = Object.values(api).filter((route) => route.stored || route === api.signIn);
  const schemas = stored.map(({ path, response }) => [path, z.toJSONSchema(response, { io: 'input' })]);
  const shape = createHash('sha256').update(JSON.stringify(schemas)).digest('hex').slice(0, 12);
  const lines = Object.entries(api).map(
    ([name, { summary, query, body, response, handlesRepeats, ...rest }]) => {
      const takesJobId = (query && 'jobId' in query.shape) || undefined;
      return `    "${name}": ${JSON.stringify({ ...rest, takesJobId })}`;
    },
  );
  await expect(
    `{\n  "shape": "${shape}",\n  "routes": {\n${lines.join(',\n')}\n  }\n}\n`,
  ).toMatchFileSnapshot('./outline.json');
});
