import type { Messages } from '../../messages';

export const onboarding: Messages['onboarding'] = {
  welcome: {
    tagline: 'Diga o que gastou.\nVeja sua liberdade crescer.',
    logTitle: 'Registre em segundos',
    logMessage: 'Fale ou digite. Sem formulários nem datas.',
    netWorthTitle: 'Seu patrimônio ao vivo',
    netWorthMessage: 'Todas as contas e dívidas em um só lugar.',
    privacyTitle: 'Privado por natureza',
    privacyMessage: 'Entendido no seu celular. Nunca vendido.',
    continueAsGuest: 'Continuar como convidado',
    signIn: 'Entrar',
  },
  skip: 'Pular',
  next: 'Avançar',
  progress: 'Página {{number}} de {{total}}',
  intro: {
    title: 'É só falar',
    message:
      'Fale ou digite o que comprou e quanto custou. A categoria e a data se preenchem sozinhas.',
  },
  voice: {
    title: 'Sua voz fica aqui',
    message:
      'Para ouvir você, o Emberlog precisa do microfone e do reconhecimento de fala. O áudio é entendido neste celular e nunca é guardado.',
    allow: 'Ativar a voz',
    notNow: 'Agora não',
    ready: 'A voz está ativada.',
  },
  sample: {
    title: 'Experimente',
    message: 'Mude a frase e veja o resultado. Nada é salvo sem você confirmar.',
    review: 'Revisar e salvar',
    finish: 'Começar',
  },
};
