import { onTestFinished, vi } from 'vitest';

import { createStandInProvider } from '../../../dev/relay/provider/server';

/** Starts the stand-in provider, with a record of its requests and ways to hold or replace replies. */
export async function startProvider() {
  const { server, start, setScenario } = createStandInProvider();
  const requests = [];
  let replyBarrier = Promise.resolve();
  let sendReply;

  server.addHook('preHandler', async (request, reply) => {
    requests.push(request.body);
    await replyBarrier;
    if (sendReply) {
      sendReply(reply, request);
      return reply;
    }
  });
  const config = await start();
  onTestFinished(() => server.close());

  return {
    config,
    requests,
    setScenario,
    /** Holds every reply until the returned function is called. */
    holdReplies() {
      let releaseReplies;
      replyBarrier = new Promise((resolve) => (releaseReplies = resolve));
      onTestFinished(() => releaseReplies());
      return releaseReplies;
    },
    replaceReplies(handler) {
      sendReply = handler;
    },
    waitForRequests: (count) => vi.waitUntil(() => requests.length >= count, 30_000),
  };
}

export function buildCompletion(output, finishReason = 'stop') {
  return {
    choices: [{ finish_reason: finishReason, message: { content: JSON.stringify(output) } }],
  };
}
