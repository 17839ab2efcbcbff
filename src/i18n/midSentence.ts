import { en } from './en';

const RELATIVE_TIME_WORDS = [
  en.common.yesterday,
  en.common.today,
  en.common.tomorrow,
  en.readings.age.now,
];

/** Lowercases a leading "Today" or "Just now". Weekdays and months keep their capital. */
export function formatMidSentence(timeText: string): string {
  const word = RELATIVE_TIME_WORDS.find((candidate) => timeText.startsWith(candidate));
  return word === undefined ? timeText : timeText.replace(word, word.toLowerCase());
}
