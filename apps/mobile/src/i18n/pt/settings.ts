import type { Catalogue } from '../catalogue';

export const settings: Catalogue['settings'] = {
  overline: 'Do seu jeito',
  title: 'Ajustes',
  groups: { focus: 'Foco', app: 'App', data: 'Seus dados', about: 'Sobre' },
  rows: {
    skill: 'Habilidade',
    goals: 'Metas',
    intro: 'Sua apresentação',
    export: 'Exportar como JSON',
    backup: 'Backup',
    restore: 'Restaurar ou importar',
    recovery: 'Código de recuperação',
    delete: 'Apagar todos os dados',
  },
  goalCount_one: '{{count}} meta',
  goalCount_other: '{{count}} metas',
  introRecorded: 'Gravada',
  introMissing: 'Não gravada',
  version: 'Sotto {{version}}',
  ai: {
    title: 'Permissão para IA',
    heading: 'Você decide o que é enviado',
    introduction:
      'O Sotto usa {{provider}} para transformar sua voz em texto e escrever seu coaching. {{provider}} não guarda o que recebe.',
    toggle: 'Compartilhar com {{provider}}',
    toggleDescription: 'Suas gravações e os registros de que o coach precisa',
    needsTitle: 'Precisa de IA',
    needsMessage:
      'Transformar fala em texto, “Encerrar e refletir”, “Perguntar” e os balanços. Enquanto a IA estiver desativada, as gravações esperam no celular e são enviadas quando você ativar.',
    withoutTitle: 'Funciona sem ela',
    withoutMessage: 'Escrever, ler, buscar, lembretes, exportação e ajuda em uma crise.',
    privacyLink: 'O que exatamente é enviado',
  },
  privacy: {
    title: 'Privacidade',
    heading: 'Suas palavras continuam suas',
    subtitle: 'Sem conta, sem anúncios e sem rastreamento.',
    policyLink: 'Ler a política de privacidade completa',
    policyFailed: 'Não foi possível abrir a política de privacidade.',
    sections: {
      phone: {
        title: 'Neste celular',
        body: 'Seus registros, reflexões, perguntas, balanços e seu foco ficam aqui. A gravação é apagada assim que vira texto.\n\nA busca, os lembretes e a verificação de palavras de crise funcionam no celular e não avisam ninguém.',
      },
      backup: {
        title: 'No backup do seu celular',
        body: 'Para que seu diário chegue a um celular novo, o Sotto mantém um arquivo que o backup do celular copia para o iCloud ou o Google. Ele contém seu diário e o código de recuperação dos créditos, e nunca uma gravação.\n\nO Sotto não acrescenta criptografia própria a esse arquivo nem às exportações. Você pode desativar o backup em Ajustes.',
      },
      provider: {
        title: 'Enviado para {{provider}}',
        body: 'Só com seu consentimento, e por meio do nosso servidor. {{provider}} não guarda nada nem recebe sua identidade.\n\nPara virar texto: a gravação e seu idioma.\n\nPara uma reflexão: os registros do dia, notas curtas de reflexões anteriores e frases que se repetem.\n\nPara uma resposta: sua pergunta, até 30 registros e as últimas perguntas e respostas.\n\nPara um balanço: os registros e as notas da semana ou do mês e, no caso do mês, alguns balanços anteriores.\n\nSua habilidade, suas metas, sua apresentação e seu idioma acompanham cada reflexão, resposta e balanço.',
      },
      server: {
        title: 'No nosso servidor',
        body: 'Nenhuma das suas palavras ou gravações. Ele guarda seu saldo e seu período grátis sob um código aleatório; o tipo, o horário e o custo de cada uso por 30 dias; e uma impressão digital de cada compra. O pagamento em si fica com a Apple ou o Google.\n\nO histórico dele mostra o tipo de cada pedido, quando chegou e como terminou, e o motivo que você escolhe em uma denúncia. Os pedidos do seu endereço de rede são contados por pouco tempo para evitar abusos, e o endereço não entra no histórico.',
      },
      deletion: {
        title: 'Quando você apaga',
        body: '“Apagar todos os dados” remove seus dados deste celular e o arquivo de backup, e tira seu saldo do nosso servidor. As impressões digitais das compras ficam, sem ligação com você, para que um recibo não seja usado duas vezes.\n\nCabe a você remover as exportações que compartilhou e os backups que o celular já fez.',
      },
    },
  },
};
