import { Linter } from 'eslint';
import { expect, test } from 'vitest';
import { layeredFeatures } from '../eslint-layers.js';
import { inProject, root } from './lib/project.ts';

test.each([
  ['down', 'reports/a.ts', "import '../jobs/access';", []],
  ['within a feature', 'imports/kinds/a.ts', "import '../table/file';", []],
  ['out of the features', 'jobs/a.ts', "import '../../platform/work';", []],
  ['up', 'jobs/deep/a.ts', "import '../../reports/send';", ['notLower']],
  ['sideways', 'jobs/a.ts', "export * from '../auth/sessions';", ['notLower']],
  ['up, lazily', 'jobs/a.ts', "import('../reports/send');", ['notLower']],
  ['from a feature with no layer', 'planted/a.ts', '', ['unlisted']],
])('lint judges an import that goes %s', (_, file, source, faults) => {
  const found = new Linter({ cwd: root }).verify(
    source,
    layeredFeatures([]),
    inProject('server/features', file),
  );
  expect(found.map(({ messageId }) => messageId)).toEqual(faults);
});
