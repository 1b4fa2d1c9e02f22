import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/constants';
import type { IconName, Tone } from '@/constants';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';
import { Label } from './Label';
import { Row } from './Row';

export interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export const Chip = ({ label, icon, tone = 'muted' }: ChipProps): ReactNode => {
  const palette = usePalette();
  return (
    <Row style={[styles.chip, { backgroundColor: palette[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Label small tone={tone} style={styles.label}>
        {label}
      </Label>
    </Row>
  );
};

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
});
