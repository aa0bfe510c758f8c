import type { Catalogue } from '../catalogue';

export const recording: Catalogue['recording'] = {
  listening: 'À l’écoute',
  ofLimit: 'sur {{limit}}',
  elapsed: 'Enregistré\u00a0: {{elapsed}} sur {{limit}}',
  secondsLeft_one: 'Arrêt et sauvegarde dans {{count}} seconde',
  secondsLeft_other: 'Arrêt et sauvegarde dans {{count}} secondes',
  stop: 'Arrêter',
  privacyNote: 'L’enregistrement est supprimé une fois transcrit.',
  balance_one: 'Une minute coûte 1 crédit. Tu as {{count}} crédit.',
  balance_other: 'Une minute coûte 1 crédit. Tu as {{count}} crédits.',
  discardTitle: 'Abandonner cet enregistrement\u00a0?',
  discardMessage: 'Ce que tu as dit jusqu’ici sera perdu. Sotto écoute toujours.',
  discard: 'Abandonner',
  keepRecording: 'Continuer à enregistrer',
  saved: 'Enregistrement gardé',
  savedAtLimit: 'Le temps est écoulé. Tout ce que tu as dit est gardé.',
  savedAtInterruption: 'L’enregistrement a été interrompu. Ce que tu as dit jusque-là est gardé.',
  startFailed:
    'L’enregistrement n’a pas pu démarrer. Le micro est peut-être occupé, ou le téléphone plein.',
  saveFailedTitle: 'Pas encore ajouté au journal',
  saveFailedMessage:
    'L’enregistrement est toujours sur ce téléphone. Libère de l’espace et réessaie, sinon Sotto réessaiera à sa prochaine ouverture.',
  transcribed: 'Ton enregistrement est transcrit',
  deniedTitle: 'Le micro est désactivé',
  deniedMessage:
    'Sotto n’écoute que lorsque tu enregistres. Autorise le micro dans les réglages du téléphone, ou écris pour l’instant.',
  deniedIntroMessage:
    'Sotto n’écoute que lorsque tu enregistres. Autorise le micro dans les réglages du téléphone.',
  approveTitle_one: 'Transcrire {{count}} enregistrement\u00a0?',
  approveTitle_other: 'Transcrire {{count}} enregistrements\u00a0?',
  approveMessage:
    'Cela coûte {{cost}} crédits en tout. Tu peux aussi les transcrire un par un depuis le journal.',
  approve: 'Transcrire',
  intro: {
    title: 'Parle un peu de toi à ton coach',
    subtitle: 'Deux minutes au plus. Le coaching sera plus proche de ta vie.',
    promptLife: 'À quoi ressemble ta vie en ce moment\u00a0?',
    promptPeople: 'Qui compte pour toi\u00a0?',
    promptHope: 'Qu’espères-tu voir changer\u00a0?',
    yourIntro: 'Ta présentation',
    record: 'Enregistrer ta présentation',
    recordAgain: 'Réenregistrer',
    silent: 'Aucun mot n’a été reconnu. Essaie de réenregistrer ta présentation.',
    remove: 'Retirer la présentation',
    removeTitle: 'Retirer ta présentation\u00a0?',
    removeMessage:
      'Le coach n’en tiendra plus compte. Tu peux en enregistrer une autre à tout moment.',
  },
};
