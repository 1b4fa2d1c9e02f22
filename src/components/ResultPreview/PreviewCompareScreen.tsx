import { Stack } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { comparedPreviewAtom } from '@/atoms/resultPreview';
import { Comparison } from '../Compare/Comparison';
import { GoHome } from '../Shell/GoHome';

export const PreviewCompareScreen = (): ReactNode => {
  const compared = useAtomValue(comparedPreviewAtom);
  if (!compared) return <GoHome />;
  const { item, result } = compared;
  const mime = `image/${result.format}`;
  return (
    <>
      <Stack.Screen options={{ title: 'Compare' }} />
      <Comparison item={item} result={{ ...result, ...result.size, mime }} />
    </>
  );
};
