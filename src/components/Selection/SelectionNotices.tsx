import type { ReactNode } from 'react';
import { device } from '@/device';
import { isReadable, itemLabel } from '@/engine/model/lookups';
import type { Draft } from '@/engine/model/draft';
import type { Picker } from '@/engine/ports';
import { attempt } from '@/helpers/toasts';
import { useLoaded } from '@/hooks/useLoaded';
import { Button } from '../Button';
import { unreadWords } from '../Home/DraftNotice';
import { Notice } from '../Notice';

const accessIsLimited = (picker: Picker): Promise<boolean> =>
  picker.accessIsLimited();

export const SelectionNotices = ({ draft }: { draft: Draft }): ReactNode => {
  const limited = useLoaded(accessIsLimited, device.picker).value;
  return (
    <>
      {limited && (
        <Notice tone="muted" message="The app may open only some photos.">
          <Button
            kind="quiet"
            label="Manage access"
            onPress={() => attempt(device.picker.manageAccess())}
          />
        </Notice>
      )}
      {draft.unread > 0 && (
        <Notice tone="warning" message={unreadWords(draft.unread)} />
      )}
      {draft.items.map(
        (item, order) =>
          !isReadable(item) && (
            <Notice
              key={item.id}
              tone="danger"
              message={`${itemLabel({ ...item, order })}: ${item.error}`}
            />
          ),
      )}
    </>
  );
};
