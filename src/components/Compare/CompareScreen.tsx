import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { imageOf, isReadable, sizeOf } from '@/engine/model/lookups';
import { useJob } from '@/hooks/useJob';
import { GoHome } from '../Shell/GoHome';
import { Comparison } from './Comparison';

export const CompareScreen = (): ReactNode => {
  const params = useLocalSearchParams<{ job: string; item: string }>();
  const record = useJob(params.job);
  const item = record?.items
    .filter(isReadable)
    .find(({ id }) => id === params.item);
  const image = record && item && imageOf(record, item);
  if (!item || !image) return <GoHome />;
  return <Comparison item={item} result={{ ...image, ...sizeOf(image) }} />;
};
