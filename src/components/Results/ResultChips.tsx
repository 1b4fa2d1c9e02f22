import type { ReactNode } from 'react';
import { hasResult } from '@/engine/model/lookups';
import { Chip } from '../Chip';
import { OutputChips } from './OutputChips';
import { isOnPage, type ResultProps } from './resultProps';

export const ResultChips = ({ record, item, image }: ResultProps): ReactNode =>
  hasResult(record, item) ? (
    <OutputChips
      output={isOnPage(record) ? { ...image, renamed: false } : image}
      before={item.bytes}
    />
  ) : (
    <Chip tone="danger" label="File is gone" />
  );
