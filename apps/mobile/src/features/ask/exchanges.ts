import type { AskMessage } from '@sotto/shared';

export interface Exchange {
  id: string;
  /** Null when the question's record is damaged. */
  question: AskMessage | null;
  answer: AskMessage | null;
}

/** True for the message that stands in for an answer when no entry matched. */
export function isNoMatch(answer: AskMessage): boolean {
  return answer.text === '';
}

/** Puts each answer with its question, however much later it came. An answer replaces a no-match. */
export function groupExchanges(messages: readonly AskMessage[]): Exchange[] {
  const exchangesById = new Map<string, Exchange>();
  for (const message of messages) {
    const id = message.questionId ?? message.id;
    const exchange = exchangesById.get(id) ?? { id, question: null, answer: null };
    if (message.role === 'user') exchange.question = message;
    else if (!exchange.answer || isNoMatch(exchange.answer)) exchange.answer = message;
    exchangesById.set(id, exchange);
  }
  return [...exchangesById.values()];
}
