import type { Catalogue } from '../catalogue';

export const recording: Catalogue['recording'] = {
  listening: 'Ouvindo',
  ofLimit: 'de {{limit}}',
  elapsed: 'Gravado: {{elapsed}} de {{limit}}',
  secondsLeft_one: 'A gravação termina e é salva em {{count}} segundo',
  secondsLeft_other: 'A gravação termina e é salva em {{count}} segundos',
  stop: 'Parar',
  privacyNote: 'A gravação é apagada assim que vira texto.',
  balance_one: 'Um minuto custa 1 crédito. Você tem {{count}} crédito.',
  balance_other: 'Um minuto custa 1 crédito. Você tem {{count}} créditos.',
  discardTitle: 'Descartar esta gravação?',
  discardMessage: 'O que você disse até agora será perdido. O Sotto ainda está ouvindo.',
  discard: 'Descartar',
  keepRecording: 'Continuar gravando',
  saved: 'Gravação salva',
  savedAtLimit: 'O tempo acabou. Tudo o que você disse está salvo.',
  savedAtInterruption: 'A gravação foi interrompida. O que você disse até ali está salvo.',
  startFailed:
    'Não foi possível começar a gravar. O microfone pode estar em uso, ou o celular, cheio.',
  saveFailedTitle: 'Ainda não foi possível salvar',
  saveFailedMessage:
    'A gravação continua neste celular. Libere espaço e tente de novo, ou o Sotto tenta na próxima vez que for aberto.',
  transcribed: 'Sua gravação virou texto',
  deniedTitle: 'O microfone está desativado',
  deniedMessage:
    'O Sotto só ouve enquanto você grava. Permita o microfone nos ajustes do celular ou, por enquanto, escreva.',
  deniedIntroMessage:
    'O Sotto só ouve enquanto você grava. Permita o microfone nos ajustes do celular.',
  approveTitle_one: 'Transformar {{count}} gravação em texto?',
  approveTitle_other: 'Transformar {{count}} gravações em texto?',
  approveMessage:
    'No total, custam {{cost}} créditos. Você também pode fazer uma de cada vez pelo diário.',
  approve: 'Transformar em texto',
  intro: {
    title: 'Conte ao coach um pouco sobre você',
    subtitle: 'Até dois minutos. Ajuda o coaching a combinar com a sua vida.',
    promptLife: 'Como anda a vida?',
    promptPeople: 'Quem é importante para você?',
    promptHope: 'O que você espera que mude?',
    yourIntro: 'Sua apresentação',
    record: 'Gravar sua apresentação',
    recordAgain: 'Gravar de novo',
    silent: 'Não deu para entender as palavras. Tente gravar sua apresentação de novo.',
    remove: 'Remover apresentação',
    removeTitle: 'Remover sua apresentação?',
    removeMessage: 'O coach deixa de levá-la em conta. Você pode gravar outra quando quiser.',
  },
};
