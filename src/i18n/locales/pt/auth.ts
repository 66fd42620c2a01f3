import type { Messages } from '../../messages';

export const auth: Messages['auth'] = {
  signIn: 'Entrar',
  signInAgain: 'Entrar de novo',
  exportFirst: 'Exportar CSV antes',
  unsyncedLoss: {
    one: '{{count}} alteração não está na sua cópia na nuvem e será perdida para sempre.',
    other: '{{count}} alterações não estão na sua cópia na nuvem e serão perdidas para sempre.',
  },
  unverifiedLoss:
    'Sua sessão terminou e não podemos conferir sua cópia na nuvem. Este celular pode ter a única cópia.',
  email: {
    message:
      'Tenha uma cópia privada na nuvem e use em todos os seus celulares. Sem senha: enviamos um código por e-mail.',
    label: 'E-mail',
    placeholder: 'voce@example.com',
    send: 'Enviar código',
  },
  code: {
    title: 'Confira seu e-mail',
    message: 'Enviamos um código de 6 dígitos para {{email}}. Ele vale por 10 minutos.',
    label: 'Código de 6 dígitos',
    verify: 'Verificar',
    resend: 'Enviar novo código',
    resendIn: 'Novo código em {{time}}',
  },
  errors: {
    invalidEmail: 'Digite um e-mail como voce@example.com.',
    wrongCode: 'Esse código não está certo. Veja o último e-mail e tente de novo.',
    expiredCode: 'Esse código não vale mais. Peça um novo.',
    rateLimited: {
      one: 'Muitas tentativas. Tente de novo em {{count}} minuto.',
      other: 'Muitas tentativas. Tente de novo em {{count}} minutos.',
    },
    rateLimitedHours: {
      one: 'Muitas tentativas. Tente de novo em {{count}} hora.',
      other: 'Muitas tentativas. Tente de novo em {{count}} horas.',
    },
    timeout: 'O servidor demorou demais. Tente de novo.',
    offline: 'Sem conexão. Verifique sua internet e tente de novo.',
    server: 'Algo deu errado do nosso lado. Tente de novo em instantes.',
    device: 'Não foi possível concluir. Veja se o celular tem espaço livre e tente de novo.',
  },
  localData: {
    keepTitle: 'Manter o que está neste celular?',
    keepMessage: 'Suas contas e lançamentos entrarão na cópia na nuvem de {{email}}.',
    keep: 'Manter meus dados',
    decline: 'Não manter',
    eraseTitle: 'Apagar os dados deste celular?',
    eraseMessage:
      'As contas e os lançamentos serão apagados para sempre e substituídos pela sua cópia na nuvem.',
    erase: 'Apagar e entrar',
    otherTitle: 'Este celular tem dados de outra pessoa',
    otherMessage:
      'Eles são de {{email}} e não podem entrar na sua conta. Para entrar, apague-os deste celular.',
    otherUnsynced: {
      one: '{{count}} alteração não sincronizada será perdida.',
      other: '{{count}} alterações não sincronizadas serão perdidas.',
    },
  },
  firstSync: {
    title: 'Buscando seus dados',
    uploadTitle: 'Salvando sua cópia na nuvem',
    message: 'Você entrou. Pode usar o Emberlog enquanto isso termina.',
    interrupted: 'A sincronização foi interrompida. Ela continuará de onde parou.',
    count: '{{done}} de {{total}}',
    continue: 'Continuar',
  },
  profile: {
    guest: 'Convidado',
    guestMessage: 'Seus dados estão só neste celular. Entre para ter uma cópia privada na nuvem.',
    signedOut: 'Você saiu',
    signedOutMessage: 'Entre como {{email}} para voltar a sincronizar.',
    expired: 'Sua sessão terminou. Seus dados continuam neste celular.',
  },
  sync: {
    title: 'Sincronização na nuvem',
    stopped: 'Sincronização desativada',
    syncing: 'Sincronizando…',
    upload: 'Enviando… {{percent}}',
    download: 'Baixando… {{percent}}',
    synced: 'Sincronizado',
    syncedJustNow: 'Sincronizado agora',
    offline: 'Sem conexão',
    failed: 'Não foi possível sincronizar',
    recordLimitReached: 'Sua cópia na nuvem está cheia',
    waiting: {
      one: '{{count}} alteração pendente',
      other: '{{count}} alterações pendentes',
    },
    unreadable: {
      one: 'Atualize o Emberlog para ver {{count}} alteração de outro celular.',
      other: 'Atualize o Emberlog para ver {{count}} alterações de outro celular.',
    },
  },
  rejected: {
    banner: {
      one: '{{count}} alteração não foi sincronizada.',
      other: '{{count}} alterações não foram sincronizadas.',
    },
    show: 'Ver',
    title: 'Não sincronizado',
    message:
      'O servidor não os aceitou. Eles continuam neste celular. Edite e salve para enviar de novo.',
    types: {
      account: 'Conta',
      category: 'Categoria',
      transaction: 'Lançamento',
      valuation: 'Valor da conta',
      preferences: 'Preferências',
      fiPlan: 'Plano de independência',
      recurringRule: 'Lançamento recorrente',
    },
  },
  diagnostics: {
    title: 'Compartilhar diagnósticos',
    message:
      'Relatórios de falha anônimos e quais telas e recursos você usa. Nunca valores ou notas.',
  },
  signOut: {
    row: 'Sair',
    title: 'Sair?',
    allSynced: 'Tudo está na sua cópia na nuvem. Manter os dados também neste celular?',
    expired: 'Manter os dados neste celular?',
    unsynced: {
      one: '{{count}} alteração ainda não foi sincronizada. Se mantiver os dados, isso acontece quando você entrar de novo.',
      other:
        '{{count}} alterações ainda não foram sincronizadas. Se mantiver os dados, isso acontece quando você entrar de novo.',
    },
    keep: 'Manter dados e sair',
    remove: 'Remover dados e sair',
    removeTitle: 'Remover seus dados deste celular?',
    done: 'Você saiu.',
  },
  deleteAll: {
    row: 'Excluir todos os dados',
    scopeTitle: 'Excluir seus dados de onde?',
    scopeMessage:
      'Este celular: você sai e a cópia na nuvem fica. Em todo lugar: sua conta e a cópia na nuvem também são excluídas.',
    phone: 'Este celular',
    everywhere: 'Em todo lugar',
    phoneTitle: 'Excluir tudo deste celular?',
    guestMessage:
      'Suas contas, lançamentos e categorias serão apagados deste celular. Não dá para desfazer.',
    phoneMessage: 'Você sairá da conta. Entre de novo para recuperar tudo da sua cópia na nuvem.',
    everywhereTitle: 'Excluir sua conta?',
    everywhereMessage:
      '{{email}}, a cópia na nuvem e os dados deste celular serão excluídos para sempre. Seus outros celulares saem da conta e mantêm o que têm.',
    done: 'Seus dados foram excluídos.',
    failed:
      'O servidor não confirmou, então nada foi apagado aqui. Verifique a conexão e tente de novo.',
    signInFirst: 'Entre de novo para excluir sua conta.',
  },
  recovery: {
    title: 'Algo deu errado',
    message:
      'O Emberlog não conseguiu mostrar esta tela. Tudo o que você salvou continua neste celular.',
  },
};
