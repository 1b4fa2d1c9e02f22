import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { jobsAtom } from '@/atoms/jobs';
import { prefsAtom } from '@/atoms/prefs';
import { space } from '@/constants';
import { useValueInView } from '@/hooks/useValueInView';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { ActionTiles } from './ActionTiles';
import { Banner } from './Banner';
import { DraftNotice } from './DraftNotice';
import { JobRow } from './JobRow';

export const HomeScreen = (): ReactNode => {
  const jobs = useValueInView(jobsAtom);
  const { adFree } = useValueInView(prefsAtom);
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <DraftNotice />
        <ActionTiles />
        <Section title="Recent jobs">
          {jobs.map((record) => (
            <JobRow key={record.job.id} record={record} />
          ))}
          {jobs.length === 0 && (
            <EmptyState
              icon="images-outline"
              message="No jobs yet — pick photos to start"
            />
          )}
        </Section>
      </ScrollView>
      {!adFree && <Banner />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.md, paddingTop: space.sm },
});
