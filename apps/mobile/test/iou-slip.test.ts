import { expect, test } from 'vitest';
import { formatMoneyInCapitals } from '@/features/printing/capital-numerals';
import { buildIouSlip } from '@/features/statements/iou-slip';
import '../../../test/support/chinese-messages.ts';
import { toFen } from '../../../test/support/units.ts';

const CONTEXT = { shop: { name: '丰收农资', utcOffsetMinutes: 480 }, today: '2025-10-01' };

const buildSlip = (dueDate) =>
  buildIouSlip({ name: '客户甲', balance: toFen(200), dueDate }, CONTEXT);

test.for([
  [0.07, '柒分'],
  [10, '壹拾元整'],
  [1005, '壹仟零伍元整'],
  [1478.5, '壹仟肆佰柒拾捌元伍角'],
  [16409.02, '壹万陆仟肆佰零玖元零贰分'],
  [100_000_000, '壹亿元整'],
])('¥%s in capitals is %s', ([yuan, expected]) => {
  expect(formatMoneyInCapitals(toFen(yuan))).toBe(expected);
});

test('an IOU states a due date that has not passed', () => {
  expect(buildSlip('2025-10-01').totals).toContainEqual({
    label: '约定还款日',
    value: '2025-10-01',
  });
});

test('an IOU has a blank line instead of a due date that has passed', () => {
  const slip = buildSlip('2025-09-30');

  expect(slip.signatureLabels).toContain('约定还款日');
  expect(JSON.stringify(slip)).not.toContain('2025-09-30');
});
