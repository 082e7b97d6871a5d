import '../../../test/support/chinese-messages.ts';
import { expect, test } from 'vitest';
import { buildPromotionChange } from '@/features/promotions/promotion-form';

const original = { name: '春耕', start: '2026-03-01', end: '2026-03-10', active: true, items: [] };
const buildData = (edits) => buildPromotionChange('a', { ...original, ...edits }, original).data;

test('an edit of one date sends both dates', () => {
  expect(buildData({ end: '2026-03-05' })).toEqual({
    id: 'a',
    start: '2026-03-01',
    end: '2026-03-05',
  });
});

test('an edit of another field sends no date', () => {
  expect(buildData({ active: false })).toEqual({ id: 'a', active: false });
});
