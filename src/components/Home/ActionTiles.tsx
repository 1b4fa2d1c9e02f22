import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { beginSelection } from '@/atoms/newSelection';
import { pickPhotos, receiveFiles } from '@/atoms/picking';
import { radius, space } from '@/constants';
import { actionWords } from '@/helpers/actions';
import { attempt } from '@/helpers/toasts';
import { usePalette } from '@/hooks/usePalette';
import { Heading } from '../Heading';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { Tappable } from '../Tappable';
import { loadNextScreens } from './loadNextScreens';

const actions = ['compress', 'clean', 'scan', 'pdf'] as const;

const begin = async (action: (typeof actions)[number]): Promise<void> => {
  if (action !== 'scan') {
    const [picked] = await Promise.all([pickPhotos(), loadNextScreens()]);
    return receiveFiles(picked, action);
  }
  if (await beginSelection('pdf')) router.navigate('/scanner');
};

export const ActionTiles = (): ReactNode => {
  const palette = usePalette();
  return (
    <View style={styles.grid}>
      {actions.map((action) => {
        const { title, hint, icon } = actionWords[action];
        const lead = action === 'compress';
        return (
          <Tappable
            key={action}
            aria-describedby={`${action}-hint`}
            accessibilityHint={hint}
            onPress={() => attempt(begin(action))}
            style={[
              styles.tile,
              { backgroundColor: lead ? palette.accentFill : palette.surface },
            ]}
          >
            <Icon name={icon} size={30} tone={lead ? 'onAccent' : 'accent'} />
            <Heading
              role={undefined}
              aria-level={undefined}
              tone={lead ? 'onAccent' : 'text'}
              style={styles.title}
            >
              {title}
            </Heading>
            <Label
              aria-hidden
              id={`${action}-hint`}
              small
              tone={lead ? 'onAccent' : 'muted'}
            >
              {hint}
            </Label>
          </Tappable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: 132,
    padding: 12,
    borderRadius: radius.lg,
  },
  title: { marginTop: space.sm },
});
