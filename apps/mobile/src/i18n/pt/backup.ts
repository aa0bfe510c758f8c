import type { Catalogue } from '../catalogue';

export const backup: Catalogue['backup'] = {
  title: 'Seus dados',
  manageTitle: 'Adicionar ou remover',
  offer: {
    link: 'Restaurar ou importar um diário',
    found: 'Seu diário anterior está pronto para ser restaurado.',
    restored_one: '{{count}} registro espera por você no diário.',
    restored_other: '{{count, number}} registros esperam por você no diário.',
  },
  export: {
    title: 'Leve seu diário com você',
    explanation:
      'Um arquivo JSON com todos os registros, reflexões, balanços e perguntas. Quem tiver o arquivo pode ler tudo, então guarde em um lugar privado.',
    action: 'Exportar meu diário',
    working: 'Preparando a exportação…',
    recordingsLeftOut_one: '{{count}} gravação ainda não virou texto e fica de fora.',
    recordingsLeftOut_other: '{{count, number}} gravações ainda não viraram texto e ficam de fora.',
    damaged_one: 'Não foi possível ler {{count}} item, que ficou fora da exportação.',
    damaged_other: 'Não foi possível ler {{count, number}} itens, que ficaram fora da exportação.',
    failed: 'Não foi possível exportar. Libere espaço no celular e tente de novo.',
  },
  file: {
    title: 'Seu próximo celular',
    switch: 'Incluir no backup do celular',
    paused: 'Em pausa até você restaurar o diário anterior ou começar do zero.',
    onExplanation:
      'O Sotto guarda uma cópia do seu diário, e o código dos seus créditos, onde o backup do iCloud ou do Google a encontra. Esse backup precisa estar ativado nos ajustes do celular. O Sotto não acrescenta criptografia própria e nunca inclui gravações.',
    offExplanation:
      'Seu diário está só neste celular. Se você perder ou trocar o aparelho, vai precisar de uma exportação para o diário e do código de recuperação para os créditos.',
    offTitle: 'Deixar seu diário fora dos backups?',
    offMessage:
      'Seu diário continua neste celular, mas não vai para um novo. Os backups já feitos mantêm a cópia até serem substituídos.',
    offConfirm: 'Desativar',
  },
  found: {
    title: 'Que bom ter você de volta',
    sheetMessage: 'O backup do seu celular trouxe um diário do Sotto. Quer recuperá-lo?',
    open: 'Sim, continuar',
    overline: 'Do backup do seu celular',
    cardMessage:
      'Seu diário anterior está aqui. Ao restaurar, seus créditos também vêm para este celular.',
    restore: 'Restaurar meu diário',
    discard: 'Prefiro começar do zero',
    discardTitle: 'Começar do zero?',
    discardMessage:
      'O diário do backup será apagado deste celular, e os créditos dele não virão para cá. Não dá para desfazer.',
    discardConfirm: 'Apagar e começar do zero',
  },
  restore: {
    title: 'Restaurar ou importar',
    rowDescription: 'De uma exportação do Sotto ou do Day One',
    explanation: 'O Sotto adiciona o que falta. O que já está neste celular não muda.',
    filesTitle: 'Arquivos que o Sotto lê',
    sottoLabel: 'Uma exportação do Sotto',
    sottoDescription: 'Traz de volta seus registros, reflexões, balanços e perguntas.',
    dayOneLabel: 'Uma exportação do Day One',
    dayOneDescription:
      'No Day One, exporte como JSON sem mídia. Suas palavras e as datas vêm junto; fotos e áudios, não.',
    pickFile: 'Escolher um arquivo',
    working: 'Trazendo seu diário…',
    workingMessage: 'Deixe o Sotto aberto até terminar.',
  },
  result: {
    title: {
      sotto: 'Seu diário voltou',
      dayOne: 'Seu diário está de casa nova',
      unchanged: 'Nada novo para adicionar',
    },
    unchanged: 'Seu diário está como antes.',
    finished: 'O Sotto terminou de trazer seu diário.',
    addedTitle: 'Adicionado',
    entries_one: '{{count}} registro',
    entries_other: '{{count, number}} registros',
    sessions_one: '{{count}} reflexão',
    sessions_other: '{{count, number}} reflexões',
    reviews_one: '{{count}} balanço',
    reviews_other: '{{count, number}} balanços',
    askMessages_one: '{{count}} mensagem em “Perguntar”',
    askMessages_other: '{{count, number}} mensagens em “Perguntar”',
    profile: 'Seu foco e seu idioma',
    skippedTitle: 'Ignorado',
    duplicates_one: '{{count}} item que já estava neste celular',
    duplicates_other: '{{count, number}} itens que já estavam neste celular',
    skipped: {
      sotto_one: '{{count}} item que não foi possível ler',
      sotto_other: '{{count, number}} itens que não foi possível ler',
      dayOne_one: '{{count}} registro sem texto ou data legível',
      dayOne_other: '{{count, number}} registros sem texto ou data legível',
    },
    creditsPending: 'Seus créditos vêm para este celular assim que o Sotto conseguir se conectar.',
    reminderPaused: 'Seu lembrete fica desativado até você ativar de novo em Ajustes.',
  },
  errors: {
    empty: {
      title: 'Este arquivo está vazio',
      message: 'Nada foi alterado. Se ele estiver na nuvem, baixe primeiro e tente de novo.',
    },
    fileTooLarge: {
      title: 'Este arquivo é grande demais',
      message:
        'O Sotto lê arquivos de até 200 MB. Nada foi alterado. No Day One, exporte de novo sem mídia.',
    },
    jsonTooLarge: {
      title: 'Este arquivo tem texto demais',
      message:
        'O Sotto lê até 100 MB de texto por vez. Nada foi alterado. Exporte um diário ou um ano de cada vez.',
    },
    notUtf8: {
      title: 'O Sotto não consegue ler este texto',
      message:
        'Pode ser uma imagem, ou uma exportação que outro app salvou de outro jeito. Nada foi alterado. Escolha a exportação original.',
    },
    notJson: {
      title: 'Isto não é uma exportação JSON',
      message:
        'Nada foi alterado. Escolha uma exportação do Sotto ou exporte do Day One como JSON.',
    },
    truncated: {
      title: 'Este arquivo está incompleto ou danificado',
      message: 'Nada foi alterado. Baixe ou exporte outra vez e tente de novo.',
    },
    wrongFile: {
      title: 'Este arquivo é de outro app',
      message: 'Nada foi alterado. O Sotto lê as próprias exportações e as do Day One.',
    },
    newerVersion: {
      title: 'Este arquivo é de um Sotto mais novo',
      message: 'Nada foi alterado. Atualize o Sotto e tente de novo.',
    },
    noJournalInZip: {
      title: 'Não há diário neste zip',
      message: 'Nada foi alterado. No Day One, escolha JSON ao exportar.',
    },
    readFailed: {
      title: 'Não foi possível abrir este arquivo',
      message:
        'O arquivo não pôde ser lido, e nada foi alterado. Baixe-o neste celular e tente de novo.',
    },
    saveFailed: {
      title: 'Não foi possível adicionar',
      message:
        'O celular pode estar cheio. O que já estava aqui está seguro. Libere espaço e tente de novo.',
    },
    settingsSaveFailed: {
      title: 'Só falta o último passo',
      message:
        'Seus registros já estão aqui, mas pode faltar espaço para o resto. Libere espaço e restaure de novo. Nada será duplicado.',
    },
  },
  wipe: {
    title: 'Apagar todos os dados',
    explanation:
      'O Sotto volta a ser como na primeira vez em que você abriu. Não dá para desfazer.',
    lossTitle: 'O que será perdido',
    entriesDescription: 'Com todas as reflexões, balanços, perguntas e rascunhos.',
    recordings_one: '{{count}} gravação que ainda não virou texto',
    recordings_other: '{{count, number}} gravações que ainda não viraram texto',
    recordingsDescription: 'A exportação não inclui gravações.',
    unknownCredits: 'Os créditos que você ainda tiver',
    creditsDescription: 'Não dá para recuperar, nem com uma exportação.',
    settings: 'Seus ajustes e a cópia de backup',
    settingsDescription: 'Com seu foco, sua apresentação e seus lembretes.',
    outOfReach:
      'As exportações salvas em outro lugar continuam lá. Os backups já feitos mantêm a cópia até serem substituídos.',
    exportFirst: 'Exportar meu diário antes',
    confirmTitle: 'Apagar tudo?',
    confirmMessage: 'Seu diário, suas gravações e seus créditos serão apagados para sempre.',
    confirm: 'Apagar tudo',
    cancel: 'Manter meu diário',
    notStarted: 'Nada foi apagado. Libere espaço no celular e tente de novo.',
    working: 'Apagando seus dados…',
    failedTitle: 'Nem tudo foi apagado',
    failedMessage:
      'Parte dos seus dados ainda está neste celular. Tente de novo e, se continuar acontecendo, reinicie o celular.',
  },
};
