import type { ReplyTemplates } from './reply-templates';

export const fr: ReplyTemplates = {
  transcripts: [
    'J’ai encore dit oui avant même de regarder ma semaine. Le seul moment calme a été la promenade, et j’ai failli m’en passer.',
    'Pour une fois, j’ai déjeuné loin de mon bureau. J’avais oublié combien j’aime cette fenêtre.',
    'J’ai appelé ma sœur en rentrant. On a ri de tout et de rien pendant vingt minutes.',
  ],
  citations: [
    (date, quote) => `Le ${date}, tu as dit «\u00a0${quote}\u00a0».`,
    (date, quote) => `Le ${date}, c’était «\u00a0${quote}\u00a0».`,
    (date, quote) => `Et le ${date}, «\u00a0${quote}\u00a0».`,
  ],
  reflectivePattern: /je me sens|senti|je veux|je crois|j’aime|envie/i,
  session: {
    formatOpening: (quote) => `Une phrase ressort aujourd’hui\u00a0: «\u00a0${quote}\u00a0».`,
    elaboration: 'C’est vite dit, et cela semble contenir une bonne part de la journée.',
    formatRecurrence: (phrase, dayCount) =>
      `Les mots «\u00a0${phrase}\u00a0» sont déjà revenus sur ${dayCount} jours différents\u00a0; ce n’est peut-être pas une pensée en passant.`,
    formatConnection: (quote) =>
      `Tu as aussi dit «\u00a0${quote}\u00a0». Côte à côte, ces deux phrases montrent peut-être ce qui remplit tes journées et ce à quoi tu veux faire de la place.`,
    formatSummary: (quote) => `La journée a tourné autour de «\u00a0${quote}\u00a0».`,
  },
  crisis: {
    reflection:
      'Ce que tu as dit aujourd’hui compte, et cela semble lourd à porter.\n\nTu n’as pas à le porter sans aide. Parles-en aujourd’hui à une personne de confiance ou à une ligne d’écoute, et appelle les secours si tu es en danger maintenant.',
    tryItem:
      'Écris à une personne\u00a0: «\u00a0Je passe une journée difficile. On peut parler\u00a0?\u00a0»',
    noticeItem: 'Remarque qui ou quoi t’aide à te sentir un peu plus en sécurité.',
    summary: 'Une journée très difficile.',
  },
  skills: {
    selfAwareness: {
      question: 'Que se passait-il en toi juste avant les moments que tu racontes\u00a0?',
      tryItem:
        'Demain, arrête-toi entre deux tâches et termine cette phrase à voix haute\u00a0: «\u00a0Là, je ressens…\u00a0»',
      noticeItem: 'Remarque ce qui se passe juste avant que ton humeur change.',
    },
    selfCompassion: {
      question: 'Comment le raconterais-tu si c’était arrivé à quelqu’un que tu aimes\u00a0?',
      tryItem: 'Si quelque chose rate demain, dis-toi ce que tu dirais d’abord à un ami.',
      noticeItem: 'Remarque le ton que tu prends avec toi quand tu es en retard.',
    },
    presence: {
      question: 'À quel moment étais-tu le plus pleinement là\u00a0?',
      tryItem: 'Choisis demain une minute ordinaire et nomme trois choses que tu entends.',
      noticeItem: 'Remarque où va ton attention quand rien ne la réclame.',
    },
    boundaries: {
      question: 'Que garderais-tu pour toi si cela ne gênait personne\u00a0?',
      tryItem:
        'La prochaine fois qu’on te demande du temps, réponds «\u00a0Je regarde et je te dis\u00a0», puis regarde vraiment.',
      noticeItem: 'Remarque ce que fait ton corps une seconde avant de dire oui.',
    },
    courage: {
      question: 'Quel serait le prochain petit pas, s’il n’avait pas à réussir\u00a0?',
      tryItem: 'Choisis une chose que tu repousses et accorde-lui deux minutes demain.',
      noticeItem: 'Remarque l’instant où tu vas parler, puis te tais.',
    },
    gratitude: {
      question: 'Qu’est-ce qui te manquerait, dans tout cela\u00a0?',
      tryItem: 'Demain, parle à quelqu’un d’un petit geste de sa part qui t’est resté.',
      noticeItem: 'Remarque une chose qui se passe bien sans ton aide.',
    },
    patience: {
      question: 'Qu’est-ce qui, ici, demande simplement plus de temps\u00a0?',
      tryItem:
        'À la prochaine attente, laisse ton téléphone dans ta poche le temps de trois respirations.',
      noticeItem: 'Remarque où la hâte se loge d’abord dans ton corps.',
    },
    clarity: {
      question: 'Si une seule de ces choses comptait, laquelle serait-ce\u00a0?',
      tryItem: 'Demain, avant de commencer, dis en une phrase ce qui suffirait à ta journée.',
      noticeItem: 'Remarque quand tu dis «\u00a0il faut\u00a0», et à qui est cette voix.',
    },
  },
  ask: {
    match: 'Voici ce que tu en as dit.',
    noMatch:
      'Je ne l’ai pas trouvé dans les entrées que j’ai lues. Voici ce qui s’en approche le plus.',
    ignoredWords:
      "que quoi quand qui comment quel quelle pourquoi est était suis les des une pour avec sur dans mon mes dit fait dernier dernière passé passée jour jours semaine mois année hier récemment marqué compté tête avais cette s'est",
    wherePattern: /où/i,
    placeNamePattern: /(?:^| )(à|au|en) \p{Lu}\p{Ll}+/u,
  },
  review: {
    opening: {
      week: 'Un fil traverse cette semaine plus que tout autre.',
      month: 'Avec un peu de recul, le mois revient sans cesse au même sujet.',
    },
    contrast: 'Autre chose l’accompagnait, plus discrètement.',
    closing: {
      week: 'Rien de tout cela n’a besoin d’être réglé avant la semaine qui vient.',
      month:
        'Ce qui a changé, ce sont peut-être moins tes journées que ce que tu y remarques. Une question pour le mois à venir.',
    },
    defaultTheme: 'Moments du quotidien',
  },
  topics: [
    { keyword: 'limites', theme: 'Dire oui, dire non', pattern: /(dit|dire) (oui|non)/i },
    {
      keyword: 'plein air',
      theme: 'Du temps dehors',
      pattern: /promen|balade|marche|\bparc\b|rivière/i,
    },
    {
      keyword: 'travail',
      theme: 'Le rythme du travail',
      pattern: /travail|réunion|boulot|bureau/i,
    },
    {
      keyword: 'famille',
      theme: 'La famille proche',
      pattern: /famille|mère|père|maman|papa|sœur|frère/i,
    },
    { keyword: 'repos', theme: 'Sommeil et repos', pattern: /dorm|sommeil|fatigu/i },
    { keyword: 'voyage', theme: 'Quelques jours ailleurs', pattern: /voyag|avion|hôtel|vacances/i },
  ],
};
