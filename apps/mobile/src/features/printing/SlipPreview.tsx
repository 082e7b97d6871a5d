import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import { useRef, useState } from 'react';
import { usePreferences } from '@/preferences';
import { Button, Notice, Row } from '@/ui';
import { useExport } from '../spreadsheets/use-export';
import { PaperChoice } from './PaperChoice';
import type { PaperPreference } from './PaperChoice';
import { printPage } from './print-page';
import { shareImage } from './share-image';
import { ShareSheet } from './ShareSheet';
import type { ShareOption } from './ShareSheet';
import { sharePdf } from './sharing';
import type { Slip } from './slip';
import { buildSlipPage } from './slip-page';
import { SlipView } from './SlipView';
import type { SlipElement } from './SlipView';

/** The picture of a longer slip would exhaust the memory of a cheap phone. */
const MAX_VISIBLE_ITEMS = 80;

interface SlipPreviewProps {
  slip: Slip;
  /** Names the print job and the shared file. */
  fileName: string;
  paperPreference: PaperPreference;
  extraShareOption?: ShareOption;
}

/** Shows a slip with Print, Share and the choice of paper. */
export function SlipPreview({
  slip,
  fileName,
  paperPreference,
  extraShareOption,
}: SlipPreviewProps) {
  const { t } = useLingui();
  const slipRef = useRef<SlipElement>(null);
  const [isSharing, setIsSharing] = useState(false);
  const { runExport, error } = useExport();
  const paper = usePreferences((preferences) => preferences[paperPreference]);
  const hiddenCount = Math.max(slip.items.length - MAX_VISIBLE_ITEMS, 0);
  const buildPage = () => buildSlipPage(fileName, [slip], paper);

  const shareOptions = compact<ShareOption | false | undefined>([
    hiddenCount === 0 && {
      icon: 'image-outline',
      label: t`Share as a picture`,
      onShare: async () => slipRef.current && shareImage(slipRef.current, fileName),
    },
    {
      icon: 'file-document-outline',
      label: t`Share as a PDF`,
      onShare: () => sharePdf(buildPage()),
    },
    extraShareOption,
  ]);

  return (
    <>
      <Row>
        <Button
          fill
          variant="secondary"
          icon="printer-outline"
          label={t`Print`}
          onPress={() => runExport(() => printPage(buildPage()))}
        />
        <Button
          fill
          variant="secondary"
          icon="share-variant-outline"
          label={t`Share`}
          onPress={() => setIsSharing(true)}
        />
      </Row>
      <Notice message={error} />
      <Notice
        tone="muted"
        message={
          hiddenCount > 0 &&
          t`Lines not shown here: ${hiddenCount}. The printout and the PDF have them all.`
        }
      />
      <SlipView ref={slipRef} slip={{ ...slip, items: slip.items.slice(0, MAX_VISIBLE_ITEMS) }} />
      <PaperChoice preference={paperPreference} />
      {isSharing && <ShareSheet options={shareOptions} onClose={() => setIsSharing(false)} />}
    </>
  );
}
