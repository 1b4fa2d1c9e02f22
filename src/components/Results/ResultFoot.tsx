import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants';
import { outputsOf } from '@/engine/model/lookups';
import { settingsOf } from '@/engine/model/sourceItem';
import { missWords } from '@/helpers/verdictWords';
import { Button } from '../Button';
import { Label } from '../Label';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { resultName, type ResultProps } from './resultProps';

export type ResultSheet = 'details' | 'rename';

export interface ResultFootProps extends ResultProps {
  onOpen: (sheet: ResultSheet) => void;
}

/** What went wrong with one result, and its own buttons. */
export const ResultFoot = ({
  onOpen,
  ...result
}: ResultFootProps): ReactNode => {
  const { record, item, image } = result;
  const name = resultName(result);
  const { targetKB } = settingsOf(record.settings, item);
  return (
    <>
      {item.error !== null && (
        <Label small tone="danger">
          {item.error}
        </Label>
      )}
      {image.targetMet === false && !image.gone && (
        <Notice
          tone="warning"
          message={missWords(image.bytes, targetKB ?? 0)}
        />
      )}
      <Row wrap style={styles.buttons}>
        {outputsOf(record).includes(image) && (
          <Button
            kind="quiet"
            icon="create-outline"
            label="Rename"
            aria-label={`Rename ${name}`}
            onPress={() => onOpen('rename')}
          />
        )}
        <Button
          kind="quiet"
          icon="information-circle-outline"
          label="Details"
          aria-label={`Details of ${name}`}
          onPress={() => onOpen('details')}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  buttons: { justifyContent: 'flex-end', columnGap: space.lg, rowGap: 0 },
});
