import type { ActivityKind } from '@books/ledger';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Tone } from '@/ui';

export const ACTIVITY_KINDS: Record<ActivityKind, { label: MessageDescriptor; tone: Tone }> = {
  void: { label: msg`Void`, tone: 'danger' },
  discount: { label: msg`Discount`, tone: 'accent' },
  correction: { label: msg`Correction`, tone: 'debt' },
  backdating: { label: msg`Back-dated`, tone: 'debt' },
  adjustment: { label: msg`Adjustment`, tone: 'muted' },
};
