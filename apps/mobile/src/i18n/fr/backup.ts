import type { Catalogue } from '../catalogue';

export const backup: Catalogue['backup'] = {
  title: 'Tes données',
  manageTitle: 'Ajouter ou supprimer',
  offer: {
    link: 'Restaurer ou importer un journal',
    found: 'Ton ancien journal est prêt à être restauré.',
    restored_one: '{{count}} note t’attend dans ton journal.',
    restored_other: '{{count, number}} notes t’attendent dans ton journal.',
  },
  export: {
    title: 'Emporte ton journal',
    explanation:
      'Un fichier JSON avec toutes tes notes, réflexions et questions, et tous tes bilans. Toute personne qui a ce fichier peut le lire\u00a0: garde-le à l’abri.',
    action: 'Exporter mon journal',
    working: 'Préparation de l’export…',
    recordingsLeftOut_one:
      '{{count}} enregistrement n’est pas encore transcrit et n’est donc pas inclus.',
    recordingsLeftOut_other:
      '{{count, number}} enregistrements ne sont pas encore transcrits et ne sont donc pas inclus.',
    damaged_one: '{{count}} élément illisible ne figure pas dans l’export.',
    damaged_other: '{{count, number}} éléments illisibles ne figurent pas dans l’export.',
    failed: 'L’export n’a pas abouti. Libère de l’espace sur ton téléphone et réessaie.',
  },
  file: {
    title: 'Ton prochain téléphone',
    switch: 'Inclure dans la sauvegarde',
    paused: 'En pause jusqu’à ce que tu restaures l’ancien journal ou repartes de zéro.',
    onExplanation:
      'Sotto place une copie de ton journal, et le code de tes crédits, là où la sauvegarde iCloud ou Google de ton téléphone les récupère. Cette sauvegarde doit être activée dans les réglages du téléphone. Sotto n’ajoute aucun chiffrement et n’inclut jamais les enregistrements.',
    offExplanation:
      'Ton journal n’est que sur ce téléphone. Si tu le perds ou en changes, il te faudra un export pour ton journal et ton code de récupération pour tes crédits.',
    offTitle: 'Exclure ton journal des sauvegardes\u00a0?',
    offMessage:
      'Ton journal reste sur ce téléphone, mais ne te suivra pas sur le prochain. Les sauvegardes déjà faites gardent leur copie jusqu’à leur remplacement.',
    offConfirm: 'Désactiver',
  },
  found: {
    title: 'Te revoilà',
    sheetMessage:
      'La sauvegarde de ton téléphone contient un journal Sotto. Veux-tu le retrouver\u00a0?',
    open: 'Oui, continuer',
    overline: 'Depuis ta sauvegarde',
    cardMessage:
      'Ton ancien journal est là. En le restaurant, tu transfères aussi tes crédits sur ce téléphone.',
    restore: 'Restaurer mon journal',
    discard: 'Plutôt repartir de zéro',
    discardTitle: 'Repartir de zéro\u00a0?',
    discardMessage:
      'Le journal de la sauvegarde sera supprimé de ce téléphone, et ses crédits ne seront pas transférés. C’est irréversible.',
    discardConfirm: 'Supprimer et repartir de zéro',
  },
  restore: {
    title: 'Restaurer ou importer',
    rowDescription: 'Depuis un export Sotto ou Day One',
    explanation: 'Sotto ajoute ce qui manque. Ce qui est déjà sur ce téléphone ne change pas.',
    filesTitle: 'Les fichiers que lit Sotto',
    sottoLabel: 'Un export Sotto',
    sottoDescription: 'Restaure tes notes, réflexions, bilans et questions.',
    dayOneLabel: 'Un export Day One',
    dayOneDescription:
      'Dans Day One, exporte en JSON sans les médias. Tes mots et leurs dates suivent, mais pas les photos ni l’audio.',
    pickFile: 'Choisir un fichier',
    working: 'Ton journal arrive…',
    workingMessage: 'Garde Sotto ouvert jusqu’à la fin.',
  },
  result: {
    title: {
      sotto: 'Ton journal est de retour',
      dayOne: 'Ton journal a emménagé',
      unchanged: 'Rien de nouveau à ajouter',
    },
    unchanged: 'Ton journal est resté tel quel.',
    finished: 'Sotto a fini d’importer ton journal.',
    addedTitle: 'Ajouté',
    entries_one: '{{count}} note',
    entries_other: '{{count, number}} notes',
    sessions_one: '{{count}} réflexion',
    sessions_other: '{{count, number}} réflexions',
    reviews_one: '{{count}} bilan',
    reviews_other: '{{count, number}} bilans',
    askMessages_one: '{{count}} message dans «\u00a0Questions\u00a0»',
    askMessages_other: '{{count, number}} messages dans «\u00a0Questions\u00a0»',
    profile: 'Ton cap et ta langue',
    skippedTitle: 'Ignoré',
    duplicates_one: '{{count}} élément déjà sur ce téléphone',
    duplicates_other: '{{count, number}} éléments déjà sur ce téléphone',
    skipped: {
      sotto_one: '{{count}} élément illisible',
      sotto_other: '{{count, number}} éléments illisibles',
      dayOne_one: '{{count}} note sans texte ou date lisible',
      dayOne_other: '{{count, number}} notes sans texte ou date lisible',
    },
    creditsPending: 'Tes crédits arriveront sur ce téléphone dès que Sotto pourra se connecter.',
    reminderPaused: 'Ton rappel est désactivé jusqu’à ce que tu le réactives dans Réglages.',
  },
  errors: {
    empty: {
      title: 'Ce fichier est vide',
      message:
        'Rien n’a été modifié. S’il est stocké en ligne, télécharge-le d’abord, puis réessaie.',
    },
    fileTooLarge: {
      title: 'Ce fichier est trop volumineux',
      message:
        'Sotto lit les fichiers jusqu’à 200\u00a0Mo. Rien n’a été modifié. Dans Day One, refais l’export sans les médias.',
    },
    jsonTooLarge: {
      title: 'Ce fichier contient trop de texte',
      message:
        'Sotto lit jusqu’à 100\u00a0Mo de texte à la fois. Rien n’a été modifié. Exporte un journal ou une année à la fois.',
    },
    notUtf8: {
      title: 'Sotto ne peut pas lire ce texte',
      message:
        'C’est peut-être une image, ou un export qu’une autre app a enregistré autrement. Rien n’a été modifié. Choisis l’export d’origine.',
    },
    notJson: {
      title: 'Ce n’est pas un export JSON',
      message: 'Rien n’a été modifié. Choisis un export Sotto, ou exporte depuis Day One en JSON.',
    },
    truncated: {
      title: 'Ce fichier est incomplet ou endommagé',
      message: 'Rien n’a été modifié. Télécharge-le ou exporte-le à nouveau, puis réessaie.',
    },
    wrongFile: {
      title: 'Ce fichier vient d’une autre app',
      message: 'Rien n’a été modifié. Sotto lit ses propres exports et ceux de Day One.',
    },
    newerVersion: {
      title: 'Ce fichier vient d’un Sotto plus récent',
      message: 'Rien n’a été modifié. Mets Sotto à jour, puis réessaie.',
    },
    noJournalInZip: {
      title: 'Ce zip ne contient aucun journal',
      message: 'Rien n’a été modifié. Dans Day One, choisis JSON au moment d’exporter.',
    },
    readFailed: {
      title: 'Impossible d’ouvrir ce fichier',
      message:
        'Le fichier n’a pas pu être lu, et rien n’a été modifié. Télécharge-le sur ce téléphone et réessaie.',
    },
    saveFailed: {
      title: 'L’ajout n’a pas abouti',
      message:
        'Ton téléphone est peut-être plein. Ce qui était déjà là est intact. Libère de l’espace et réessaie.',
    },
    settingsSaveFailed: {
      title: 'Il ne reste que la dernière étape',
      message:
        'Tes notes sont là, mais la place manque peut-être pour le reste. Libère de l’espace et restaure à nouveau. Rien ne sera en double.',
    },
  },
  wipe: {
    title: 'Supprimer tes données',
    explanation: 'Sotto redevient comme à la première ouverture. C’est irréversible.',
    lossTitle: 'Ce qui sera perdu',
    entriesDescription: 'Avec les réflexions, les bilans, les questions et les brouillons.',
    recordings_one: '{{count}} enregistrement pas encore transcrit',
    recordings_other: '{{count, number}} enregistrements pas encore transcrits',
    recordingsDescription: 'Un export ne contient pas les enregistrements.',
    unknownCredits: 'Les crédits qu’il te reste',
    creditsDescription: 'Impossible de les récupérer, même avec un export.',
    settings: 'Tes réglages et la copie de sauvegarde',
    settingsDescription: 'Avec ton cap, ta présentation et tes rappels.',
    outOfReach:
      'Les exports enregistrés ailleurs restent où ils sont. Les sauvegardes déjà faites gardent leur copie jusqu’à leur remplacement.',
    exportFirst: 'Exporter d’abord mon journal',
    confirmTitle: 'Tout supprimer\u00a0?',
    confirmMessage: 'Ton journal, tes enregistrements et tes crédits disparaîtront définitivement.',
    confirm: 'Tout supprimer',
    cancel: 'Garder mon journal',
    notStarted: 'Rien n’a été supprimé. Libère de l’espace sur ton téléphone et réessaie.',
    working: 'Suppression de tes données…',
    failedTitle: 'La suppression est incomplète',
    failedMessage:
      'Une partie de tes données est encore sur ce téléphone. Réessaie, et redémarre ton téléphone si cela se reproduit.',
  },
};
