import type { ActivityKind } from '@books/ledger';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Tone } from '@/ui';

export const ACTIVITY_KINDS: Record<ActivityKind, { label: MessageDescriptor; tone: Tone }> = {
  void: { label: msg`Voiding`, tone: 'danger' },
  discount: { label: msg`Discounting`, tone: 'debt' },
  correction: { label: msg`Correcting`, tone: 'accent' },
  backdating: { label: msg`Back-dating`, tone: 'accent' },
  adjustment: { label: msg`Adjusting`, tone: 'muted' },
};
