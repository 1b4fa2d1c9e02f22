import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { turnSize } from '@/engine/crop/editRules';
import { inSource } from '@/engine/crop/perspective';
import { boundsOf, rotateRect, wholePicture } from '@/engine/crop/rects';
import { noEdit } from '@/engine/model/edit';
import type { SourceImage } from '@/engine/model/sourceItem';
import { longestSide, type Rect } from '@/engine/picture';
import { withinPixels } from '@/engine/raster/withinPixels';
import { rotateCorners } from '@/engine/scan';
import { usePalette } from '@/hooks/usePalette';
import { usePreview } from '../../Preview/usePreview';
import { Waiting } from '../../Preview/Waiting';
import { Row } from '../../Row';
import { Screen } from '../../Screen';
import { ToolButton } from '../../ToolButton';
import { useStageSize } from '../useStageSize';
import { CoverStage } from './CoverStage';
import { useBoard } from './useBoard';

interface Props {
  item: SourceImage;
  busy: boolean;
  /** What stands under the tools. */
  ending: ReactNode;
  onCover: (turned: Rect[]) => void;
  onClose: () => void;
}

/** Every pixel of an ordinary photo or a long screenshot, so that small print can be read. */
const shownPixels = 12_600_000;

/** Shows the source itself, since that is what a box belongs to. */
export const CoverStep = ({
  item,
  busy,
  ending,
  onCover,
  onClose,
}: Props): ReactNode => {
  const palette = usePalette();
  const { covers, corners, crop, rotation } = item.edit;
  const { uri, error } = usePreview(
    { ...item, transparent: item.facts.hasAlpha, edit: noEdit },
    longestSide(withinPixels(item.facts, shownPixels)),
  );
  const stage = useStageSize();
  const kept = rotateCorners(inSource(crop ?? wholePicture, corners), rotation);
  const board = useBoard(
    {
      picture: turnSize(item.facts, rotation),
      kept: boundsOf(kept),
      box: stage.box,
    },
    covers.map((cover) => rotateRect(cover, rotation)),
    onCover,
  );
  const { selected, act } = board;

  const footer = (
    <>
      <Row>
        <ToolButton
          icon="crop-outline"
          label="Crop"
          disabled={busy}
          onPress={onClose}
        />
        <ToolButton
          icon="add-outline"
          label="Add box"
          disabled={busy || !uri}
          onPress={() => act({ type: 'add' })}
        />
        <ToolButton
          icon="trash-outline"
          label="Remove box"
          disabled={busy || selected === null}
          onPress={() => act({ type: 'remove', index: selected })}
        />
      </Row>
      {ending}
    </>
  );
  return (
    <Screen footer={footer}>
      <View
        style={[
          styles.fill,
          { backgroundColor: palette.surface },
          busy && styles.inert,
        ]}
      >
        {uri ? (
          <CoverStage {...{ uri, item, kept, stage, board }} />
        ) : (
          <Waiting error={error} />
        )}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
