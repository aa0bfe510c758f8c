import type { Catalogue } from '../catalogue';

export const credits: Catalogue['credits'] = {
  buy: 'Comprar créditos',
  labelWithCost_one: '{{label}} · {{count}} crédito',
  labelWithCost_other: '{{label}} · {{count}} créditos',
  balance: {
    title: 'Seu saldo',
    freeDaysLeft_one: 'Mais {{count}} dia grátis',
    freeDaysLeft_other: 'Mais {{count}} dias grátis',
    trialCredits_one: '{{count}} crédito · Sem assinatura',
    trialCredits_other: '{{count}} créditos · Sem assinatura',
    neverExpire: 'Eles nunca expiram',
    offline: 'Aparece quando houver conexão',
    loading: 'Consultando…',
    unreachable: 'Não dá para consultar agora',
  },
  trialNotice_one:
    'Seus dias grátis terminam em até um dia. Depois, falar e o coaching usam créditos, e escrever continua grátis.',
  trialNotice_other:
    'Restam {{count}} dias grátis. Depois, falar e o coaching usam créditos, e escrever continua grátis.',
  prompt: {
    title_one: 'Falta um crédito',
    title_other: 'Faltam {{count}} créditos',
    transcription_one:
      'Transformar isto em texto custa {{count}} crédito, e você tem {{balance}}. Sua gravação está segura neste celular.',
    transcription_other:
      'Transformar isto em texto custa {{count}} créditos, e você tem {{balance}}. Sua gravação está segura neste celular.',
    session_one:
      'Uma reflexão custa {{count}} crédito, e você tem {{balance}}. Seus registros estão seguros, e você pode encerrar este dia quando quiser.',
    session_other:
      'Uma reflexão custa {{count}} créditos, e você tem {{balance}}. Seus registros estão seguros, e você pode encerrar este dia quando quiser.',
    ask_one:
      'Uma pergunta custa {{count}} crédito, e você tem {{balance}}. A busca é sempre grátis.',
    ask_other:
      'Uma pergunta custa {{count}} créditos, e você tem {{balance}}. A busca é sempre grátis.',
    weekReview_one:
      'Um balanço da semana custa {{count}} crédito, e você tem {{balance}}. Nada foi cobrado.',
    weekReview_other:
      'Um balanço da semana custa {{count}} créditos, e você tem {{balance}}. Nada foi cobrado.',
    monthReview_one:
      'Um balanço do mês custa {{count}} crédito, e você tem {{balance}}. Nada foi cobrado.',
    monthReview_other:
      'Um balanço do mês custa {{count}} créditos, e você tem {{balance}}. Nada foi cobrado.',
  },
  consent: {
    title: 'A IA está desativada',
    message:
      'Nada foi enviado. A transcrição e o coaching precisam dela. Você pode ativar de novo em Ajustes.',
    action: 'Abrir ajustes de IA',
  },
  packs: {
    terms: 'Os créditos nunca expiram. Não há assinatura.',
    trialTerms_one:
      'Tudo é grátis por até mais um dia. Os créditos ficam guardados e nunca expiram.',
    trialTerms_other:
      'Tudo é grátis por mais {{count}} dias. Os créditos ficam guardados e nunca expiram.',
    coachedDays_one: 'cerca de {{count}} dia de coaching',
    coachedDays_other: 'cerca de {{count}} dias de coaching',
    spokenLabel_one: '{{count}} crédito, {{price}}',
    spokenLabel_other: '{{count}} créditos, {{price}}',
    buy_one: 'Comprar {{count}} crédito · {{price}}',
    buy_other: 'Comprar {{count}} créditos · {{price}}',
    unavailableTitle: 'A loja não está respondendo',
    unavailableMessage:
      'Confira se este celular está conectado à conta da loja de apps e tente de novo.',
    offlineTitle: 'Você está sem conexão',
    offlineMessage: 'Os pacotes e os preços aparecem quando você se conectar.',
    recoveryLink: 'Comprou créditos em outro celular?',
  },
  costs: {
    title: 'Quanto custa cada coisa',
    transcriptionMinute: 'Um minuto de fala',
    ask: 'Uma pergunta',
    session: 'Uma reflexão',
    weekReview: 'Um balanço da semana',
    monthReview: 'Um balanço do mês',
    spokenLabel_one: '{{action}}, {{count}} crédito',
    spokenLabel_other: '{{action}}, {{count}} créditos',
  },
  purchase: {
    purchasing: 'Concluindo sua compra…',
    credited_one: 'Agradecemos. Agora você tem {{count}} crédito.',
    credited_other: 'Agradecemos. Agora você tem {{count}} créditos.',
    pending: 'Esta compra aguarda aprovação. Você pode sair, e os créditos chegam depois.',
    cancelled: 'A compra foi cancelada. Nada foi cobrado.',
    failed:
      'A loja não conseguiu concluir a compra. Se houve cobrança, seus créditos chegam mesmo assim.',
    unreachable:
      'Não foi possível conectar ao Sotto, então a compra não começou. Nada foi cobrado.',
    deferred:
      'Seu pagamento está seguro, e os créditos estão a caminho. Não precisa comprar de novo.',
    rejected:
      'Não foi possível confirmar uma compra. O Sotto vai verificar de novo, ou você pode pedir reembolso à loja.',
    checkAgain: 'Verificar de novo',
  },
  recovery: {
    title: 'Código de recuperação',
    explanation:
      'As lojas de apps não levam seus créditos para um celular novo, mas este código leva. Guarde uma cópia em lugar seguro.',
    ownCodeTitle: 'O código deste celular',
    privacy: 'Quem tiver o código pode ficar com seus créditos. Ele não dá acesso ao seu diário.',
    copy: 'Copiar código',
    copied: 'Seu código de recuperação foi copiado.',
    copyFailed: 'Não foi possível copiar o código. Você pode anotá-lo.',
    transferTitle: 'Vindo de outro celular?',
    transferExplanation: 'Digite o código dele para trazer todos os créditos para este.',
    enterCode: 'Digitar um código',
    sheetTitle: 'Trazer os créditos para cá',
    fieldLabel: 'Código de recuperação do outro celular',
    submit: 'Transferir créditos',
    transferred_one:
      'Se esse código tinha créditos, eles agora estão neste celular. Você tem {{count}} crédito.',
    transferred_other:
      'Se esse código tinha créditos, eles agora estão neste celular. Você tem {{count}} créditos.',
    errors: {
      malformed: 'Um código tem 32 caracteres: números e as letras de A a F.',
      ownCode: 'Esse é o código deste celular. Digite o do seu outro celular.',
      rateLimited:
        'Foram muitas tentativas. Nenhum crédito foi perdido. Tente de novo em uma hora.',
      unconfirmed:
        'O Sotto não conseguiu confirmar a transferência. Nenhum crédito foi perdido, e é seguro tentar de novo.',
    },
  },
};
