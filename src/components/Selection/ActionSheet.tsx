import type { ReactNode } from 'react';
import { jobManager } from '@/atoms/jobs';
import type { DraftAction } from '@/engine/model/record';
import { actionWords } from '@/helpers/actions';
import { attempt } from '@/helpers/toasts';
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
      const { title, choice, hint, icon } = actionWords[action];
      return (
        <Tappable
          key={action}
          role="radio"
          aria-checked={action === current}
          onPress={() => {
            attempt(jobManager.draft.open(action));
            onClose();
          }}
        >
          <IconLine
            icon={icon}
            title={choice}
            detail={
              title.endsWith(choice) ? hint : `${title}: ${hint.toLowerCase()}`
            }
          >
            {action === current && <Icon name="checkmark-outline" />}
          </IconLine>
        </Tappable>
      );
    })}
  </Sheet>
);
