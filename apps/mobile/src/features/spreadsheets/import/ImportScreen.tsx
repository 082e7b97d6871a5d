import { IMPORT_KINDS, IMPORT_REQUIREMENTS } from '@books/ledger';
import type { ImportKind } from '@books/ledger';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useShop } from '@/shop';
import { PickFileStep } from './PickFileStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { useImportPreview } from './use-import-preview';
import { useImportRun } from './use-import-run';

export function ImportScreen() {
  const parameters = useLocalSearchParams<{ kind: string }>();
  const { hasPermission } = useShop();
  const kind = IMPORT_KINDS.find((candidate) => candidate === parameters.kind);
  if (!kind || !hasPermission(IMPORT_REQUIREMENTS[kind])) return <Redirect href="/spreadsheets" />;
  return <ImportSteps key={kind} kind={kind} />;
}

function ImportSteps({ kind }: { kind: ImportKind }) {
  const isOwner = useShop().hasPermission('owner');
  const scope = useMemo(() => ({ kind, isOwner }), [kind, isOwner]);
  const source = useImportPreview(kind);
  const { progress, error, startImport, stopImport } = useImportRun(scope);

  if (progress) return <ProgressStep kind={kind} progress={progress} onStop={stopImport} />;
  if (!source.preview) return <PickFileStep kind={kind} source={source} />;
  return (
    <PreviewStep
      scope={scope}
      source={source}
      preview={source.preview}
      saveError={error}
      onImport={startImport}
    />
  );
}
