import { expect, it } from 'vitest';
import { mergeAttachments } from './attachment';

const stored = (id) => ({ id, kind: 'photo', processing: 'ready' });
const uploading = (id, state = 'waiting') => ({
  route: 'uploadMedia',
  state,
  input: { body: { id, kind: 'photo' } },
});
const removing = (id, state = 'waiting') => ({ route: 'removeMedia', state, input: { params: { id } } });
const shown = (...given) => mergeAttachments(...given).map(({ id, stage }) => `${id} ${stage}`);

it('lists an upload once, even when its answer was lost', () => {
  const actions = [uploading('a'), uploading('b'), uploading('c', 'rejected')];
  expect(shown([stored('a')], actions)).toEqual(['a ready', 'b waiting', 'c rejected']);
});

it('hides a removed file at once, and shows it again if the removal is refused', () => {
  expect(shown([stored('a')], [removing('a'), uploading('b'), removing('b')])).toEqual([]);
  expect(shown([stored('a')], [removing('a', 'rejected')])).toEqual(['a ready']);
});
