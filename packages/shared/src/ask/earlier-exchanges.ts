import { MAX_ASK_ANSWER_LENGTH, MAX_ASK_EXCHANGE_COUNT } from '../api';
import { compareTimestamps } from '../calendar';
import { hasUnchangedSources, MAX_QUESTION_LENGTH, type AskMessage, type Entry } from '../diary';
import { shortenText } from '../text/text-budget';

interface EarlierExchange {
  question: string;
  answer: string;
  citedEntryIds: string[];
}

/**
 * Returns the thread's last exchanges, oldest first, without any whose entries have changed. No
 * older exchange fills the gap, because a follow-up would be read as continuing it.
 */
export function listEarlierExchanges(
  messages: readonly AskMessage[],
  entriesById: ReadonlyMap<string, Entry>,
): EarlierExchange[] {
  return messages
    .filter((message) => message.role === 'coach' && message.text !== '')
    .sort((left, right) => compareTimestamps(left.createdAt, right.createdAt))
    .slice(-MAX_ASK_EXCHANGE_COUNT)
    .flatMap((answer) => {
      const question = messages.find((message) => message.id === answer.questionId);
      if (!question || !hasUnchangedSources(answer, entriesById)) return [];
      return {
        question: shortenText(question.text, MAX_QUESTION_LENGTH),
        answer: shortenText(answer.text, MAX_ASK_ANSWER_LENGTH),
        citedEntryIds: answer.entryIds.filter((id) =>
          answer.citedDayKeys.some((dayKey) => dayKey === entriesById.get(id)?.dayKey),
        ),
      };
    });
}
