import type { Product } from '@books/replica/queries/products';
import { CustomerPicker } from '../../customers/CustomerPicker';
import { ProductPicker } from '../../products/ProductPicker';
import { addLine, createLine, GIFT_OFFER } from './bill';
import { useBillEditor } from './bill-editor';
import { DiscountSheet } from './DiscountSheet';
import { LineSheet } from './LineSheet';
import { NotesSheet } from './NotesSheet';

/** Renders the sheet that is open, if any. */
export function BillSheets() {
  const { bill, sheet, updateBill, setBillFields, closeSheet } = useBillEditor();

  function pickCustomer(customerId?: string): void {
    setBillFields({ customerId });
    closeSheet();
  }

  function addGift(product: Product): void {
    updateBill((current) => addLine(current, { ...createLine(product), fixedOffer: GIFT_OFFER }));
    closeSheet();
  }

  if (!sheet) return null;
  switch (sheet.name) {
    case 'customer':
      return (
        <CustomerPicker
          onPick={pickCustomer}
          onPickWalkIn={bill.customerId ? () => pickCustomer() : undefined}
          onClose={closeSheet}
        />
      );
    case 'line':
      return <LineSheet product={sheet.product} line={sheet.line} />;
    case 'gift':
      return <ProductPicker onPick={addGift} onClose={closeSheet} />;
    case 'discount':
      return <DiscountSheet />;
    case 'notes':
      return <NotesSheet />;
  }
}
