import type { Messages } from '../../messages';

export const settings: Messages['settings'] = {
  overline: 'Preferências',
  sections: {
    general: 'Geral',
    data: 'Seus dados',
    privacy: 'Privacidade',
  },
  baseCurrency: 'Moeda base',
  theme: 'Tema',
  themes: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Escuro',
  },
  language: 'Idioma',
  systemLanguage: 'Igual ao celular',
  defaultAccount: 'Conta padrão',
  noAccount: 'Adicionar',
  importCsv: 'Importar CSV',
  exportCsv: 'Exportar CSV',
  hideAmounts: 'Ocultar valores',
  version: 'Versão {{version}}',
  appLock: {
    title: 'Bloqueio do app',
    description: 'Rosto, digital ou senha',
    confirmPrompt: 'Confirme que é você',
    unlockPrompt: 'Desbloquear o Emberlog',
    lockedTitle: 'O Emberlog está bloqueado',
    lockedMessage: 'Use seu rosto, sua digital ou sua senha para continuar.',
    unlock: 'Desbloquear',
    passcodeNeeded: 'Primeiro defina uma senha nos ajustes do celular.',
    turnedOff: 'O bloqueio foi desativado porque este celular não tem senha.',
  },
  privacy: {
    title: 'O que sai deste celular',
    summaryTitle: 'Seu dinheiro é assunto seu',
    summary:
      'Sem anúncios nem rastreadores, e nada é vendido. O Emberlog só fala com o próprio servidor, e só como descrito aqui.',
    sections: {
      onDevice: 'Nunca é enviado',
      everyone: 'Com ou sem login',
      signedIn: 'Só se você entrar',
    },
    voice: {
      title: 'Sua voz',
      text: 'A fala é reconhecida e interpretada neste celular. O áudio nunca é guardado nem enviado.',
    },
    guest: {
      title: 'Os dados de um convidado',
      text: 'Até você entrar, o Emberlog não envia suas contas nem seus lançamentos. Com uma só moeda, ele nem se conecta.',
    },
    rates: {
      title: 'Taxas de câmbio',
      text: 'Com uma segunda moeda, o app baixa as taxas uma vez por dia, e as antigas desde o primeiro ano do seu histórico. O servidor vê esse ano e seu endereço IP, mas nenhum nome, moeda ou valor.',
    },
    files: {
      title: 'Arquivos que você compartilha',
      text: 'Uma exportação ou um backup só vai para onde você enviar. O arquivo não é criptografado: quem o tiver pode lê-lo.',
    },
    phoneBackup: {
      title: 'O backup do próprio celular',
      ios: 'Se o Backup do iCloud estiver ativo, ele inclui seus dados do Emberlog. Você pode excluir o Emberlog nos ajustes do iCloud.',
      android:
        'O backup do Android e a transferência entre celulares não incluem seus dados. Para levá-los a outro celular, entre ou crie um backup.',
    },
    email: {
      title: 'Seu e-mail',
      text: 'Ele é enviado com o idioma do app para mandar seu código, e fica guardado para identificar sua conta.',
    },
    cloudCopy: {
      title: 'Sua cópia na nuvem',
      text: 'Com a sincronização ativa, suas contas, lançamentos com notas e frases, valores, categorias, recorrências, plano e preferências ficam no servidor do Emberlog. São criptografados no caminho, mas não de ponta a ponta. Ao apagar todos os dados, você pode removê-los de lá também.',
    },
    diagnostics: {
      title: 'Diagnósticos',
      text: 'Os nomes das telas e dos recursos que você usa, e o tipo de cada falha. Não levam valores, notas nem frases, nem são ligados à sua conta. Você pode desativá-los nos Ajustes.',
    },
  },
};
