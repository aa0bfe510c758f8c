import { MAX_AUDIO_BYTES } from '@sotto/shared';
import { expect, test } from 'vitest';

import { buildUpload, buildWav, M4A_AUDIO } from '../../test/audio';
import { startRelayWithWallet } from '../../test/relay';
import { measureAudio } from './measure-audio';

async function startWithWallet(credits = 20, relayOptions?) {
  const { provider, wallet } = await startRelayWithWallet({ credits }, relayOptions);
  const postUpload = (upload = buildUpload()) => wallet.post('/v1/transcribe', upload);
  return { provider, wallet, postUpload };
}

test("returns the provider's text for an m4a recording", async () => {
  const { provider, postUpload } = await startWithWallet();
  provider.replaceReplies((reply) => reply.send({ text: ' Walked by the river.\n' }));

  expect((await postUpload()).body).toEqual({ text: 'Walked by the river.', creditsCharged: 1 });
});

test('sends the audio and its language to the provider, with no prompt', async () => {
  const { provider, postUpload } = await startWithWallet();

  await postUpload(buildUpload(M4A_AUDIO, 'de'));

  expect(provider.requests).toEqual([
    { file: M4A_AUDIO, language: 'de', model: 'stand-in-transcription', response_format: 'json' },
  ]);
});

test('sends only `languages` when that field is configured', async () => {
  const providerConfig = { transcriptionLanguageField: 'languages' };
  const { provider, postUpload } = await startWithWallet(20, { providerConfig });

  await postUpload(buildUpload(M4A_AUDIO, 'de'));

  expect(provider.requests[0]).toHaveProperty(['languages[]'], 'de');
  expect(provider.requests[0]).not.toHaveProperty('language');
});

test.each([
  ['audio.m4a', M4A_AUDIO],
  ['audio.wav', buildWav(1)],
])('names the file %s after its content', async (expectedName, audio) => {
  expect((await measureAudio(audio)).file.name).toBe(expectedName);
});

test.each([
  [60, 1],
  [60.5, 2],
  [600, 10],
  [603, 10],
])('charges %d s of audio %i credits', async (durationSeconds, expectedCredits) => {
  const { postUpload } = await startWithWallet();

  const response = await postUpload(buildUpload(buildWav(durationSeconds)));

  expect(response.body.creditsCharged).toBe(expectedCredits);
});

test.each([
  ['Audio file might be corrupted or unsupported', 'audio_unreadable'],
  ['The audio file could not be decoded or its format is not supported.', 'audio_unreadable'],
  ["Invalid file format. Supported formats: ['m4a', 'wav']", 'audio_unreadable'],
  ["Unknown parameter: 'languages'.", 'provider_failed'],
])('refunds the provider\'s 400 "%s" as %s', async (message, expectedCode) => {
  const { provider, wallet, postUpload } = await startWithWallet();
  provider.replaceReplies((reply) => reply.status(400).send({ error: { message } }));

  expect((await postUpload()).body.code).toBe(expectedCode);
  expect(await wallet.getCredits()).toBe(20);
});

test('refunds an empty transcript', async () => {
  const { provider, wallet, postUpload } = await startWithWallet();
  provider.replaceReplies((reply) => reply.send({ text: ' ' }));

  expect((await postUpload()).body.code).toBe('no_speech');
  expect(await wallet.getCredits()).toBe(20);
});

test('refunds a reply with no text as a failure of the provider', async () => {
  const { provider, wallet, postUpload } = await startWithWallet();
  provider.setScenario('malformed');

  expect((await postUpload()).body.code).toBe('provider_failed');
  expect(await wallet.getCredits()).toBe(20);
});

const uploadWithoutAudio = buildUpload();
uploadWithoutAudio.delete('audio');

test.each([
  ['a truncated m4a file', 'audio_unreadable', buildUpload(M4A_AUDIO.subarray(0, 3000))],
  ['an empty file', 'audio_unreadable', buildUpload(Buffer.alloc(0))],
  ['a text file', 'audio_unreadable', buildUpload(Buffer.from('Not audio at all.'))],
  ['a recording of no length', 'audio_unreadable', buildUpload(buildWav(0))],
  ['twelve minutes of audio', 'audio_too_long', buildUpload(buildWav(720))],
  ['an oversized file', 'body_too_large', buildUpload(Buffer.alloc(2 * MAX_AUDIO_BYTES))],
  ['an unsupported language', 'invalid_request', buildUpload(M4A_AUDIO, 'xx')],
  ['a form with no audio', 'invalid_request', uploadWithoutAudio],
  ['a JSON body', 'invalid_request', { lang: 'en' }],
])('refuses %s with %s, without calling the provider', async (_name, code, upload) => {
  const { provider, postUpload } = await startWithWallet();

  expect((await postUpload(upload)).body.code).toBe(code);
  expect(provider.requests).toEqual([]);
});
