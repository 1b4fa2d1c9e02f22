import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { comparedPreviewAtom } from '@/atoms/resultPreview';
import type { Previewed } from '@/atoms/resultPreview';
import { store } from '@/atoms/store';
import { space } from '@/constants';
import { itemLabel } from '@/engine/model/lookups';
import type { ChosenSettings } from '@/engine/model/settings';
import { settingsOf } from '@/engine/model/sourceItem';
import type { SourceImage } from '@/engine/model/sourceItem';
import { layOutPages } from '@/engine/pdf/layout';
import type { Size } from '@/engine/picture';
import { usePalette } from '@/hooks/usePalette';
import { HeadGuide } from '../Editor/HeadGuide';
import { Fitted } from '../Fitted';
import { PdfSheet } from '../Results/PdfSheet';
import { StoredPicture } from '../Results/StoredPicture';
import { Tappable } from '../Tappable';

interface Props {
  item: SourceImage;
  settings: ChosenSettings;
  /** Empty until the picture's first preview is made; its thumbnail stands in. */
  page: Previewed[];
  outOfDate: boolean;
}

const Page = ({ page, settings }: Props): ReactNode => {
  const pictures = page.map(({ item, result }) => ({
    ...result.size,
    dpi: settingsOf(settings, item).dpi,
  }));
  const [sheet] = layOutPages(pictures, settings);
  const placed = sheet?.images.flatMap((rect, place) => {
    const path = page[place]?.result.uri;
    return path ? [{ path, rect }] : [];
  });
  return sheet && placed && <PdfSheet page={sheet.page} pictures={placed} />;
};

const Picture = ({ item, settings, page: [made] }: Props): ReactNode => {
  const outlineColor = usePalette().outline;
  const shape = made?.result.size ?? item;
  const drawAt = (size: Size): ReactNode => (
    <View style={[styles.picture, size, { outlineColor }]}>
      <StoredPicture
        path={made?.result.uri ?? item.thumbnail}
        size={size}
        mayBeTransparent={item.transparent}
      />
      {made && settingsOf(settings, item).subject === 'portrait' && (
        <HeadGuide box={{ x: 0, y: 0, ...size }} shape={shape} />
      )}
    </View>
  );
  return <Fitted shape={shape}>{drawAt}</Fitted>;
};

/** One picture as it would be saved. A tap compares it with its source. */
export const Slide = (props: Props): ReactNode => {
  const { item, page, outOfDate } = props;
  const made = page.find((one) => one.item.id === item.id);
  const compare = (): void => {
    if (!made) return;
    store.set(comparedPreviewAtom, made);
    router.navigate('/preview');
  };
  return (
    <Tappable
      aria-label={`Compare ${itemLabel(item)} before and after`}
      disabled={!made || outOfDate}
      onPress={compare}
      style={styles.slide}
    >
      {made?.recipe.paged ? <Page {...props} /> : <Picture {...props} />}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  slide: { flex: 1, padding: space.xs },
  // A form photo's pale backdrop would have no edge.
  picture: { outlineWidth: StyleSheet.hairlineWidth, outlineStyle: 'solid' },
});
