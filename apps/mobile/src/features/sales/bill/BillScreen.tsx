import { useLingui } from '@lingui/react/macro';
import { useRef, useState } from 'react';
import type { ComponentRef, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { HAS_HARDWARE_KEYBOARD } from '@/platform/shortcuts';
import { Card, Divider, Row, Screen, Sheet, SPACE, useIsWide } from '@/ui';
import { BuyerPrompt } from '../../buyer-records/BuyerPrompt';
import { BillEditorContext, useBillEditor, useCreateBillEditor } from './bill-editor';
import type { BillEditorOptions } from './bill-editor';
import type { Settlement } from './bill-payment';
import { BillDetails } from './BillDetails';
import { BillSheets } from './BillSheets';
import { CheckoutBar } from './CheckoutBar';
import { GoodsPane } from './GoodsPane';
import { ShortcutBar } from './ShortcutBar';
import { useSaveBill } from './use-save-bill';
import type { SaveBillOptions } from './use-save-bill';

interface BillScreenProps extends BillEditorOptions, SaveBillOptions {
  title: string;
  headerActions?: ReactNode;
}

interface LayoutProps extends Pick<BillScreenProps, 'title' | 'headerActions'> {
  onSave: (settlement: Settlement) => unknown;
}

/** Edits one bill and saves it as a sale. */
export function BillScreen({ title, headerActions, ...options }: BillScreenProps) {
  const editor = useCreateBillEditor(options);
  const saveBill = useSaveBill(editor, options);
  const Layout = useIsWide() ? WideLayout : PhoneLayout;
  return (
    <BillEditorContext value={editor}>
      <Layout
        title={title}
        headerActions={<HiddenWhileLocked>{headerActions}</HiddenWhileLocked>}
        onSave={saveBill}
      />
    </BillEditorContext>
  );
}

/** The goods fill the screen, and the bill opens over them. */
function PhoneLayout({ onSave, ...screenProps }: LayoutProps) {
  const { t } = useLingui();
  const { replaced } = useBillEditor();
  const [isBillOpen, setIsBillOpen] = useState(replaced !== undefined);
  return (
    <Screen
      {...screenProps}
      isList
      footer={<CheckoutBar onSave={onSave} onOpenBill={() => setIsBillOpen(true)} />}
    >
      <GoodsPane />
      <BillBuyerPrompt />
      {isBillOpen ? (
        <Sheet
          title={replaced ? screenProps.title : t`This bill`}
          onClose={() => setIsBillOpen(false)}
          footer={
            <>
              <Divider />
              <CheckoutBar onSave={onSave} />
            </>
          }
        >
          <BillBuyerPrompt />
          <BillDetails />
          <BillSheets />
        </Sheet>
      ) : (
        <BillSheets />
      )}
    </Screen>
  );
}

function WideLayout({ onSave, ...screenProps }: LayoutProps) {
  return (
    <Screen {...screenProps} isList isFullWidth>
      <Row gap="none" align="stretch" fill>
        <GoodsPane />
        <View style={styles.billPane}>
          <ScrollingBillDetails />
          <BillBuyerPrompt />
          <Card>
            <CheckoutBar onSave={onSave} />
          </Card>
        </View>
      </Row>
      {HAS_HARDWARE_KEYBOARD && <ShortcutBar onSave={onSave} />}
      <BillSheets />
    </Screen>
  );
}

/** Scrolls to the end when a line is added, so that the cashier sees it arrive. */
function ScrollingBillDetails() {
  const lineCount = useBillEditor().bill.lines.length;
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const previousLineCount = useRef(lineCount);

  function revealNewLine(): void {
    if (lineCount > previousLineCount.current) scrollRef.current?.scrollToEnd();
    previousLineCount.current = lineCount;
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.billContent}
      onContentSizeChange={revealNewLine}
    >
      <BillDetails />
    </ScrollView>
  );
}

function BillBuyerPrompt() {
  const { bill, pricing, customer, replaced, setBillFields } = useBillEditor();
  return (
    <BuyerPrompt
      products={pricing.lines.map((line) => line.product)}
      customer={customer}
      replacedSaleId={replaced?.id}
      value={bill.buyer}
      onChange={(buyer) => setBillFields({ buyer })}
    />
  );
}

function HiddenWhileLocked({ children }: { children: ReactNode }) {
  return useStore(useBillEditor().store, (state) => state.isLocked) ? null : children;
}

const styles = StyleSheet.create({
  billPane: {
    flex: 1,
    maxWidth: 480,
    gap: SPACE.sm,
    paddingRight: SPACE.lg,
    paddingBottom: HAS_HARDWARE_KEYBOARD ? SPACE.none : SPACE.lg,
  },
  billContent: { gap: SPACE.sm },
});
