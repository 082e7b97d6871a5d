import type { ImportKind } from '@books/ledger';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { IconName } from '@/ui';

type KindLabels = Record<'importTitle' | 'exportTitle' | 'contents', MessageDescriptor> & {
  icon: IconName;
};

export const KIND_LABELS: Record<ImportKind, KindLabels> = {
  products: {
    importTitle: msg`Import products`,
    exportTitle: msg`Export products`,
    contents: msg`With prices, stock and cost`,
    icon: 'sprout-outline',
  },
  customers: {
    importTitle: msg`Import customers`,
    exportTitle: msg`Export customers`,
    contents: msg`With phones, villages and debts`,
    icon: 'account-multiple-outline',
  },
  suppliers: {
    importTitle: msg`Import suppliers`,
    exportTitle: msg`Export suppliers`,
    contents: msg`With what you owe them`,
    icon: 'factory',
  },
};
