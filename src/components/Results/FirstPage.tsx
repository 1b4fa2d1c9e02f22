import type { ReactNode } from 'react';
import { View } from 'react-native';
import { presentResults } from '@/engine/jobs/verdict';
import { isCurrent, sizeOf } from '@/engine/model/lookups';
import type { JobRecord } from '@/engine/model/record';
import { settingsOf } from '@/engine/model/sourceItem';
import { layOutPages, picturesPerPage } from '@/engine/pdf/layout';
import { PdfSheet } from './PdfSheet';
import { Showcase } from './Showcase';

/** A PDF's first page, drawn from its pictures for as long as they are the ones in it. */
export const FirstPage = ({ record }: { record: JobRecord }): ReactNode => {
  const { settings, bundle, images } = record;
  if (!isCurrent(bundle) || images.some(({ gone }) => gone)) return null;
  const results = presentResults(record).slice(0, picturesPerPage(settings));
  const [layout] = layOutPages(
    results.map(({ item, image }) => ({
      ...sizeOf(image),
      dpi: settingsOf(settings, item).dpi,
    })),
    settings,
  );
  if (!layout) return null;
  const pictures = layout.images.map((rect, place) => ({
    path: results[place]?.image.uri ?? '',
    rect,
  }));
  return (
    <View accessible role="img" aria-label="The first page of the PDF">
      <Showcase shape={layout.page}>
        <PdfSheet page={layout.page} pictures={pictures} />
      </Showcase>
    </View>
  );
};
