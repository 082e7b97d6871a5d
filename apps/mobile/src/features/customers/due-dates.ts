import { addMonths } from '@books/ledger';
import { t } from '@lingui/core/macro';

export function getDueDateFieldProps(today: string) {
  return {
    label: t`Due date`,
    isOptional: true,
    presets: [
      { label: t`In a month`, value: addMonths(today, 1) },
      { label: t`In six months`, value: addMonths(today, 6) },
      { label: t`Year end`, value: `${today.slice(0, 4)}-12-31` },
    ],
  };
}
