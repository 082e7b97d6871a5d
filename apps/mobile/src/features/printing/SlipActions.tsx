import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import type { RefObject } from 'react';
import { usePreferences } from '@/preferences';
import { Button, Notice, Row } from '@/ui';
import { useExport } from '../spreadsheets/use-export';
import { PaperButton } from './PaperButton';
import type { PaperPreference } from './PaperButton';
import { printPage } from './print-page';
import { shareImage } from './share-image';
import { ShareSheet } from './ShareSheet';
import type { ShareOption } from './ShareSheet';
import { sharePdf } from './sharing';
import type { Slip } from './slip';
import { buildSlipPage } from './slip-page';
import { countHiddenItems } from './SlipView';
import type { SlipElement } from './SlipView';

export interface SlipActionsProps {
  slip: Slip;
  /** The SlipView that is shared as a picture. */
  slipRef: RefObject<SlipElement | null>;
  /** Names the print job and the shared file. */
  fileName: string;
  paperPreference: PaperPreference;
  /** Set where printing is the screen's main action. */
  isPrimary?: boolean;
  extraShareOption?: ShareOption;
}

/** The choice of paper, Share and Print. */
export function SlipActions({
  slip,
  slipRef,
  fileName,
  paperPreference,
  isPrimary,
  extraShareOption,
}: SlipActionsProps) {
  const { t } = useLingui();
  const [isSharing, setIsSharing] = useState(false);
  const { runExport, error } = useExport();
  const paper = usePreferences((preferences) => preferences[paperPreference]);
  const buildPage = () => buildSlipPage(fileName, [slip], paper);

  const imageOption: ShareOption = {
    icon: 'image-outline',
    label: t`Share as a picture`,
    onShare: async () => slipRef.current && shareImage(slipRef.current, fileName),
  };
  const fileOptions = compact<ShareOption | undefined>([
    {
      icon: 'file-document-outline',
      label: t`Share as a PDF`,
      onShare: () => sharePdf(buildPage()),
    },
    extraShareOption,
  ]);
  const shareOptions = countHiddenItems(slip) === 0 ? [imageOption, ...fileOptions] : fileOptions;

  return (
    <>
      <Notice message={error} />
      <Row gap="sm" wrap>
        <PaperButton preference={paperPreference} />
        <Button
          fill
          variant="secondary"
          icon="share-variant-outline"
          label={t`Share`}
          onPress={() => setIsSharing(true)}
        />
        <Button
          fill
          variant={isPrimary ? 'primary' : 'secondary'}
          icon="printer-outline"
          label={t`Print`}
          onPress={() => runExport(() => printPage(buildPage()))}
        />
      </Row>
      {isSharing && <ShareSheet options={shareOptions} onClose={() => setIsSharing(false)} />}
    </>
  );
}
