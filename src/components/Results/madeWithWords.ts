import { presentResults } from '@/engine/jobs/verdict';
import type { JobRecord } from '@/engine/model/record';
import { asMade } from '@/engine/model/retries';
import type { ChosenSettings } from '@/engine/model/settings';
import { settingsOf } from '@/engine/model/sourceItem';
import type { SourceImage } from '@/engine/model/sourceItem';
import { actionWords } from '@/helpers/actions';
import { summaryOf } from '../JobSettings/settingsWords';

const wordsFor = ({ job }: JobRecord, settings: ChosenSettings): string => {
  if (job.action !== 'clean') return summaryOf(settings);
  const { title } = actionWords.clean;
  return settings.keepPixels ? `${title} · Keep exact pixels` : title;
};

/** The words for a picture's settings, where they are not its job's. */
export const ownWords = (
  record: JobRecord,
  item: SourceImage,
): string | null => {
  const settings = settingsOf(record.settings, asMade(record, item));
  const words = wordsFor(record, settings);
  return words === wordsFor(record, record.settings) ? null : words;
};

/** The settings that made a job's results. Rows name those that differ. */
export const madeWithWords = (record: JobRecord): string => {
  const own = presentResults(record).map(({ item }) => ownWords(record, item));
  const [shared, other] = new Set(own);
  if (other === undefined)
    return `Settings: ${shared ?? wordsFor(record, record.settings)}`;
  if (!own.includes(null)) return 'Each has its own settings';
  const count = own.filter((words) => words !== null).length;
  return `Settings: ${wordsFor(record, record.settings)} (${count} with others)`;
};
