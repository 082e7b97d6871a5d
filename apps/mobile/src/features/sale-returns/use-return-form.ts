import { formatMoneyInput } from '@books/ledger';
import type { Customer } from '@books/replica/queries/customers';
import type { Product } from '@books/replica/queries/products';
import type { SaleReturn } from '@books/replica/queries/sales';
import { t } from '@lingui/core/macro';
import { optionalMoneyInput, parseInput, useChangeForm } from '@/forms';
import { describeRefusal } from '@/i18n/refusal-messages';
import { showSavedReceipt } from '../documents/show-saved-document';
import { createTender, getTenderChoice } from '../documents/tenders';
import { useDocumentDate } from '../documents/use-document-date';
import {
  createTypedLineInputs,
  listInitialLines,
  returnLineSchema,
  returnSchema,
} from './return-form';
import type { ReturnInputs, ReturnSource } from './return-form';
import { priceReturn, suggestRefund } from './return-pricing';

export interface ReturnFormOptions {
  customer: Customer | undefined;
  source?: ReturnSource;
  /** The return that this one corrects. It must not be among the returns of `source`. */
  replaced?: SaleReturn;
  /** The first line of a return that has no `source`. */
  product?: Product;
}

export function useReturnForm({ customer, source, replaced, product }: ReturnFormOptions) {
  const { defaultDate, dateInput, dateFieldProps, getDocumentTime } = useDocumentDate(replaced);
  const replacedCredit = replaced ? replaced.total - replaced.refund : 0;
  const priorBalance = customer && customer.balance + replacedCredit;

  const form = useChangeForm<ReturnInputs, typeof returnSchema>({
    schema: returnSchema.shape({ date: dateInput }),
    defaultValues: {
      lines: product ? [createTypedLineInputs(product)] : listInitialLines(source, replaced),
      refund: replaced && customer ? formatMoneyInput(replaced.refund) : '',
      tender: getTenderChoice(replaced ?? source?.sale),
      date: defaultDate,
      note: replaced?.note ?? '',
    },
    buildChanges(values, id) {
      const { lines, total } = priceReturn(values.lines, source);
      const refund = values.refund ?? suggestRefund(total, priorBalance, source);
      if (lines.length === 0)
        return rejectInput('root', t`Enter the goods and the quantity that came back.`);
      if (refund > total)
        return rejectInput('refund', describeRefusal({ code: 'refund_exceeds_total' }));
      const data = {
        id,
        saleId: source?.sale.id,
        customerId: customer?.id,
        replaces: replaced?.id,
        at: getDocumentTime(values.date),
        note: values.note || undefined,
        lines,
        refund,
        ...createTender(values.tender),
      };
      return [{ type: 'saleReturn.post', data }];
    },
    onSaved: (id) => showSavedReceipt('saleReturns', id, replaced !== undefined),
  });

  function rejectInput(name: 'root' | 'refund', message: string): undefined {
    form.setError(name, { message }, { shouldFocus: true });
  }

  const inputs = form.watch();
  const validLines = inputs.lines.flatMap((line) => parseInput(returnLineSchema, line).value ?? []);
  const { total } = priceReturn(validLines, source);
  const suggestedRefund = suggestRefund(total, priorBalance, source);
  const refund = parseInput(optionalMoneyInput, inputs.refund).value ?? suggestedRefund;
  return {
    form,
    dateFieldProps,
    total,
    suggestedRefund,
    refund,
    newBalance: priorBalance === undefined ? undefined : priorBalance - total + refund,
  };
}

export type ReturnFormState = ReturnType<typeof useReturnForm>;
