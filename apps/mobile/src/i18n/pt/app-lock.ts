import type { Catalogue } from '../catalogue';

export const appLock: Catalogue['appLock'] = {
  title: 'Bloqueio do app',
  heading: 'Só para os seus olhos',
  introduction:
    'O Sotto pede seu rosto, sua digital ou seu código sempre que é aberto, e esconde seu diário quando você troca de app.',
  toggle: 'Bloquear o Sotto',
  note: 'Ele usa o bloqueio do próprio celular, então não há código novo para lembrar. Se você remover o código do celular, o Sotto abre sem ele.',
  noPasscodeTitle: 'Este celular não tem código',
  noPasscodeMessage: 'Para bloquear o Sotto, crie um nos ajustes do celular.',
  enablePrompt: 'Ativar o bloqueio do Sotto',
  notEnabled: 'Não houve confirmação, então o bloqueio continua desativado.',
  lockedTitle: 'Seu diário está bloqueado',
  lockedMessage: 'Use seu rosto, sua digital ou seu código para abrir.',
  unlock: 'Desbloquear',
  unlockPrompt: 'Desbloqueie seu diário',
};
