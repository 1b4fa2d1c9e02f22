import type { ReactNode } from 'react';
import { openDraft } from '@/atoms/draft';
import type { DraftAction } from '@/engine/model/record';
import { actionWords } from '@/helpers/actions';
import { Icon } from '../Icon';
import { IconLine } from '../IconLine';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';

const actions = ['compress', 'clean', 'pdf', 'ocr'] as const;

interface Props {
  current: DraftAction;
  onClose: () => void;
}

export const ActionSheet = ({ current, onClose }: Props): ReactNode => (
  <Sheet title="Choose an action" onClose={onClose}>
    {actions.map((action) => {
      const { choice, hint, icon } = actionWords[action];
      return (
        <Tappable
          key={action}
          role="radio"
          aria-checked={action === current}
          onPress={() => {
            openDraft(action);
            onClose();
          }}
        >
          <IconLine icon={icon} title={choice} detail={hint}>
            {action === current && <Icon name="checkmark-outline" />}
          </IconLine>
        </Tappable>
      );
    })}
  </Sheet>
);
