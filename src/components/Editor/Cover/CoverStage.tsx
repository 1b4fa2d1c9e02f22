import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { zoomRange } from '@/engine/cover/boardView';
import type { SourceImage } from '@/engine/model/sourceItem';
import type { Corners } from '@/engine/picture';
import { TransparencyBacking } from '../../TransparencyBacking';
import { StageArea } from '../StageArea';
import type { StageSize } from '../useStageSize';
import { useWheel } from '../useWheel';
import { ZoomBar } from '../ZoomBar';
import { zoomSteps } from '../zoomSteps';
import { BoardOverlay } from './BoardOverlay';
import { BoardPicture } from './BoardPicture';
import { BoxTarget } from './BoxTarget';
import type { BoardState } from './useBoard';
import { useBoardGesture } from './useBoardGesture';

interface Props {
  uri: string;
  item: SourceImage;
  kept: Corners;
  stage: StageSize;
  board: BoardState;
}

const zoomFactor = 1.6;

export const CoverStage = ({
  uri,
  item,
  kept,
  stage,
  board,
}: Props): ReactNode => {
  const { boxes, selected, placed, scene, act } = board;
  const gesture = useBoardGesture(act);
  const wheel = useWheel(
    (factor, at) => act({ type: 'zoom', factor, at }),
    (by) => act({ type: 'scroll', by }),
  );
  const zoom = zoomSteps(zoomFactor, (factor) => act({ type: 'zoom', factor }));
  const [least, most] = zoomRange(placed, scene);

  return (
    <>
      <StageArea testID="cover-stage" stage={stage} white={item.transparent}>
        {item.transparent && <TransparencyBacking />}
        <GestureDetector gesture={gesture}>
          <View ref={wheel} collapsable={false} style={styles.fill}>
            <BoardPicture
              rotation={item.edit.rotation}
              {...{ uri, board, zoom }}
            />
          </View>
        </GestureDetector>
        <BoardOverlay area={stage.area} {...{ board, kept }} />
        {boxes.flatMap((box, index) =>
          (index === selected ? withCorners : bodyAlone).map((part) => (
            <BoxTarget
              key={`${index} ${part}`}
              {...{ board, box, index, part }}
            />
          )),
        )}
      </StageArea>
      <ZoomBar
        {...zoom}
        canZoomOut={least < 0.9999}
        canZoomIn={most > 1.0001}
        title="Drag over what you want to hide"
        hint="Two fingers scroll and zoom"
      />
    </>
  );
};

const bodyAlone = ['body'] as const;
const withCorners = ['body', 'start', 'end'] as const;

const styles = StyleSheet.create({ fill: { flex: 1 } });
