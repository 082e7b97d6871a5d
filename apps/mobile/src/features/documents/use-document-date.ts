import { addDays, getShopDate, getTimeOnDate, splitDateTime } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { string } from 'yup';
import { getCurrentTime, useShop } from '@/shop';
import { isSelectableDate } from '../periods/periods';

/** The date of a new document, or of the correction of `replaced`. */
export function useDocumentDate(replaced?: { id?: string; at: number }) {
  const { t } = useLingui();
  const { shop, getToday } = useShop();
  const [today] = useState(getToday);
  const defaultDate = replaced ? getShopDate(replaced.at, shop.utcOffsetMinutes) : today;
  /** Returns the document's `at`. An unchanged date gives undefined, which is not back-dating. */
  const getDocumentTime = (date: string) =>
    date === defaultDate ? undefined : getTimeOnDate(date, getCurrentTime(), shop.utcOffsetMinutes);

  return {
    defaultDate,
    /** A browser's date field accepts typed dates outside its bounds. */
    dateInput: string()
      .required()
      .test('range', t`Pick a date from 2000 to today`, (dateTime) =>
        isSelectableDate(splitDateTime(dateTime).date, getToday()),
      ),
    dateFieldProps: {
      label: t`Date`,
      maximumDate: today,
      canSetTime: true,
      presets: [
        { label: t`Today`, value: today },
        { label: t`Yesterday`, value: addDays(today, -1) },
      ],
    },
    getDocumentTime,
    /** Builds the fields that the change of every document has. */
    buildHeader: (id: string, { date, note }: { date: string; note: string }) => ({
      id,
      at: getDocumentTime(date),
      note: note || undefined,
      replaces: replaced?.id,
    }),
  };
}
