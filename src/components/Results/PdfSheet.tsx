import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rect, Size } from '@/engine/picture';
import { usePalette } from '@/hooks/usePalette';
import { Fitted } from '../Fitted';
import { StoredPicture } from './StoredPicture';

export interface PdfSheetProps {
  page: Size;
  /** Each rect is in the page's units, from its top left. */
  pictures: { path: string; rect: Rect }[];
}

/** A page of a PDF, as large as its parent lets it be. */
export const PdfSheet = ({ page, pictures }: PdfSheetProps): ReactNode => {
  const outlineColor = usePalette().outline;
  const drawAt = (sheet: Size): ReactNode => {
    const scale = sheet.width / page.width;
    return (
      <View testID="pdf-sheet" style={[styles.sheet, sheet, { outlineColor }]}>
        {pictures.map(({ path, rect }, place) => {
          const corner = { left: rect.x * scale, top: rect.y * scale };
          const size = {
            width: rect.width * scale,
            height: rect.height * scale,
          };
          return (
            <View key={place} style={[styles.picture, corner, size]}>
              <StoredPicture path={path} size={size} />
            </View>
          );
        })}
      </View>
    );
  };
  return <Fitted shape={page}>{drawAt}</Fitted>;
};

const styles = StyleSheet.create({
  sheet: { backgroundColor: 'white', outlineWidth: 1, outlineStyle: 'solid' },
  picture: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
