import { i18n } from '@lingui/core';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { IconName } from '@/ui';

const PRESETS: { name: MessageDescriptor; icon: IconName }[] = [
  { name: msg`Rent`, icon: 'storefront-outline' },
  { name: msg`Wages`, icon: 'account-cash-outline' },
  { name: msg`Utilities`, icon: 'lightning-bolt-outline' },
  { name: msg`Handling`, icon: 'dolly' },
  { name: msg`Fuel`, icon: 'gas-station-outline' },
  { name: msg`Meals`, icon: 'silverware-fork-knife' },
  { name: msg`Repairs`, icon: 'wrench-outline' },
  { name: msg`Sundries`, icon: 'shape-outline' },
];

export function listPresetCategories(): string[] {
  return PRESETS.map(({ name }) => i18n._(name));
}

export function getCategoryIcon(category: string): IconName {
  return PRESETS.find(({ name }) => i18n._(name) === category)?.icon ?? 'wallet-outline';
}
