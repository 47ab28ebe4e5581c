import type { Questionnaire } from '@nabura/domain/questionnaires';
import type { ResponsePin } from '@nabura/domain/responses';
import { useMemo } from 'react';

import { useBottomInset } from '../../hooks/useBottomInset';
import { ResponseMap } from '../responses/ResponseMap';
import type { PinGroup } from '../responses/responseSources';

interface ResultMapProps {
  questionnaire: Questionnaire;
  pins: ResponsePin[];
  /** A fixed map inside a card, instead of one that fills the screen. */
  isPreview?: boolean;
}

export function ResultMap({ questionnaire, pins, isPreview = false }: ResultMapProps) {
  const bottomInset = useBottomInset();
  const groups = useMemo<PinGroup[]>(() => [{ tone: 'brand', pins, isClustered: true }], [pins]);

  return (
    <ResponseMap
      questionnaire={questionnaire}
      groups={groups}
      isInteractive={!isPreview}
      bottomInset={isPreview ? 0 : bottomInset}
    />
  );
}
