import type { BoundaryArea } from '@nabura/domain/boundaryFiles';
import type { Zone } from '@nabura/domain/zones';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMapCamera } from '../../hooks/useMapCamera';
import { usePickBoundaryFile } from '../../hooks/zones/usePickBoundaryFile';
import { PillButton } from '../common/PillButton';
import { Footer } from '../layout/Footer';
import { createZoneCamera } from '../map/mapCameras';
import { AreaPicker } from './AreaPicker';
import { OUTLINE_MAP_PADDING, OutlineMap } from './OutlineMap';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useOutlineDraft } from '../../hooks/zones/useOutlineDraft';

interface ZoneEditorProps {
  /** Identifies the stored copy of an unfinished outline. */
  draftId: string;
  initialZone: Zone | undefined;
  saveLabel: string;
  /** The screen closes when the promise resolves. */
  onSave: (zone: Zone) => Promise<unknown>;
}

/** The body of a screen on which the user draws, adjusts or imports a zone. */
export function ZoneEditor({ draftId, initialZone, saveLabel, onSave }: ZoneEditorProps) {
  const { t } = useTranslation(['projects', 'common']);
  const closeScreen = useCloseScreen();
  const camera = useMapCamera();
  const { editor, removeDraft } = useOutlineDraft(draftId, initialZone);
  const pickBoundaryFile = usePickBoundaryFile();
  const [selectableAreas, setSelectableAreas] = useState<BoundaryArea[]>([]);
  const isPickingArea = selectableAreas.length > 0;
  const [discardDraft] = useAsyncAction(removeDraft);
  const { allowRemoval } = useDiscardGuard(editor.hasChanges && !isPickingArea, discardDraft);
  const { selectedPath } = editor;
  const validZone = editor.violation ? null : editor.zone;

  function applyImportedZone(zone: Zone) {
    setSelectableAreas([]);
    editor.replaceZone(zone);
    camera.moveCamera(createZoneCamera(zone, OUTLINE_MAP_PADDING));
  }

  const [importFile, isImporting] = useAsyncAction(async () => {
    const areas = await pickBoundaryFile();
    if (areas[0] && areas.length === 1) {
      applyImportedZone(areas[0].zone);
    } else {
      setSelectableAreas(areas);
    }
  });

  const [saveZone, isSaving] = useAsyncAction(async () => {
    if (validZone && editor.hasChanges) {
      await onSave(validZone);
    }
    allowRemoval();
    closeScreen();
    await removeDraft();
  });

  if (isPickingArea) {
    return (
      <AreaPicker
        areas={selectableAreas}
        onSelect={applyImportedZone}
        onCancel={() => setSelectableAreas([])}
      />
    );
  }

  return (
    <>
      <OutlineMap editor={editor} camera={camera} />
      {selectedPath ? (
        <Footer>
          <PillButton
            variant="danger"
            label={t('common:actions.delete')}
            onPress={() => editor.deleteCorner(selectedPath)}
          />
          <PillButton
            variant="secondary"
            label={t('common:actions.cancel')}
            onPress={() => editor.toggleCorner(selectedPath)}
          />
        </Footer>
      ) : (
        <Footer>
          <PillButton
            variant="secondary"
            label={t('import.action')}
            isLoading={isImporting}
            onPress={importFile}
          />
          <PillButton
            label={saveLabel}
            isDisabled={!validZone}
            isLoading={isSaving}
            onPress={saveZone}
          />
        </Footer>
      )}
    </>
  );
}
