import type { Messages } from '../../messages';

export const backup: Messages['backup'] = {
  title: 'Backup e restauração',
  lastBackup: 'Último backup',
  never: 'Nenhum ainda',
  create: {
    title: 'Backup de tudo',
    text: 'Um arquivo com suas contas, lançamentos, categorias e plano. Ele não é criptografado: guarde-o em um lugar privado, fora deste celular.',
    action: 'Criar backup',
  },
  restore: {
    title: 'Restaurar',
    text: 'Volte a um backup ou traga os dados de outro celular. Você vê o conteúdo do arquivo antes de qualquer mudança.',
    choose: 'Escolher arquivo de backup',
    action: 'Restaurar este backup',
    done: 'Backup restaurado',
  },
  contents: {
    date: 'Backup de',
    title: 'Neste arquivo',
    transactions: 'Lançamentos',
    valuations: 'Atualizações de valor',
  },
  confirm: {
    title: 'Substituir seus dados?',
    message:
      'Tudo volta a ser como em {{date}}. O que você adicionou ou mudou depois será perdido. Com a sincronização ativa, seus outros celulares acompanham.',
    action: 'Substituir meus dados',
  },
  progress: {
    exporting: 'Criando seu backup',
    inspecting: 'Verificando o arquivo',
    restoring: 'Restaurando seus dados',
  },
  errors: {
    notBackup:
      'Este arquivo não é um backup do Emberlog. Nada foi alterado. Para uma planilha, use Importar CSV.',
    newerVersion:
      'Este backup é de uma versão mais nova do Emberlog. Nada foi alterado. Atualize o app e tente de novo.',
    damaged: 'Este backup está incompleto ou foi editado. Nada foi alterado. Tente outra cópia.',
    tooLarge: 'Um backup pode ter no máximo {{size}} MB. Nada foi alterado.',
    failed:
      'Não deu certo, e nada foi alterado. Veja se o celular tem espaço livre e tente de novo.',
  },
  reminder: {
    title: 'Faça um backup',
    text: 'Nenhum backup no último mês',
    dismiss: 'Lembrar no mês que vem',
  },
};
