import { foldText } from '../text/fold-text';

const CRISIS_PHRASES = [
  ...['suicid', 'kill myself', 'end my life', 'want to die', 'hurt myself', 'self-harm'],
  ...['quiero morir', 'quitarme la vida', 'envie de mourir', 'me tuer', 'suizid', 'selbstmord'],
  ...['mich umbringen', 'quero morrer', 'me matar', 'voglio morire', '死にたい', '自殺'],
];

export function detectCrisisLanguage(text: string): boolean {
  const foldedText = foldText(text);
  return CRISIS_PHRASES.some((phrase) => foldedText.includes(phrase));
}
