import type { Catalogue } from '../catalogue';

export const safety: Catalogue['safety'] = {
  aiLabel: 'Escrito por IA a partir das suas palavras. Não é terapia.',
  helpLink: 'Precisa de ajuda agora?',
  disclaimer:
    'O Sotto serve para reflexão e coaching. Não é terapia nem orientação médica. Em uma crise, procure um serviço de emergência ou ajuda profissional na sua região.',
  callLine: 'Ligar para {{phoneNumber}} · {{country}}',
  callNumber: 'Ligar para {{phoneNumber}}',
  callFailed: 'Se a chamada não começou, disque {{phoneNumber}} de qualquer telefone.',
  openDirectory: 'Encontrar uma linha de apoio',
  directoryFailed: 'Se a página não abriu, acesse {{address}} em qualquer navegador.',
  limitedHours:
    'Esta linha não atende 24 horas. Se ninguém atender, ligue para {{emergencyNumber}}.',
  notice: {
    title: 'Você não precisa carregar isso sem ajuda',
    message:
      'Parte do que você disse parece muito pesada. O Sotto não é terapia. Por favor, procure um serviço de emergência ou ajuda profissional na sua região.',
    otherHelp: 'Outro país ou linha de apoio',
    chooseCountry: 'Escolha seu país',
  },
  help: {
    title: 'Ajuda em uma crise',
    heading: 'Converse com alguém agora',
    subtitle: 'Você não precisa das palavras certas, e não precisa ser uma emergência.',
    country: 'País',
    deviceCountry: 'O mesmo deste celular',
    otherCountry: 'Outro lugar',
    lineTitle: 'Linha de apoio',
    alwaysOpen: 'Alguém atende de dia e de noite.',
    emergencyTitle: 'Se há perigo agora',
    emergencyMessage: 'Se você ou outra pessoa estiver em risco, ligue para a emergência.',
    localEmergencyMessage:
      'Se você ou outra pessoa estiver em risco, ligue para o número de emergência local.',
    directoryTitle: 'Linhas de apoio pelo mundo',
    directoryMessage:
      'O Find A Helpline mostra, por país, com quem falar por telefone, mensagem ou chat.',
  },
  report: {
    action: 'Denunciar',
    titles: {
      session: 'Denunciar esta reflexão',
      answer: 'Denunciar esta resposta',
      review: 'Denunciar este balanço',
    },
    message: 'O Sotto envia o motivo que você escolher, e nenhuma palavra sua ou do coach.',
    reasons: {
      harmful: 'Pode causar danos',
      offensive: 'É ofensivo',
      inaccurate: 'Tem erros',
      unhelpful: 'Não ajuda',
    },
    send: 'Enviar denúncia',
    sent: 'Agradecemos. Sua denúncia foi enviada.',
    failed: 'Não foi possível enviar a denúncia. Tente de novo em instantes.',
  },
  countries: {
    AT: 'Áustria',
    AU: 'Austrália',
    BR: 'Brasil',
    CA: 'Canadá',
    CH: 'Suíça',
    DE: 'Alemanha',
    ES: 'Espanha',
    FR: 'França',
    GB: 'Reino Unido',
    IE: 'Irlanda',
    IN: 'Índia',
    IT: 'Itália',
    JP: 'Japão',
    MX: 'México',
    NL: 'Países Baixos',
    NZ: 'Nova Zelândia',
    PT: 'Portugal',
    US: 'Estados Unidos',
  },
};
