import type { Messages } from '../../messages';

export const backup: Messages['backup'] = {
  title: '备份与恢复',
  lastBackup: '上次备份',
  never: '尚未备份',
  create: {
    title: '备份全部数据',
    text: '一个文件，包含账户、记录、分类和计划。文件未加密，请存放在本机以外的私密位置。',
    action: '创建备份',
  },
  restore: {
    title: '恢复',
    text: '回到某个备份，或从另一部手机迁入。更改之前，你会先看到文件内容。',
    choose: '选择备份文件',
    action: '恢复此备份',
    done: '备份已恢复',
  },
  contents: {
    date: '备份日期',
    title: '文件内容',
    transactions: '记录',
    valuations: '估值记录',
  },
  confirm: {
    title: '替换现有数据？',
    message:
      '所有数据将回到 {{date}} 的状态，此后新增或修改的内容会丢失。开启云同步时，你的其他手机也会随之更改。',
    action: '替换我的数据',
  },
  progress: {
    exporting: '正在创建备份',
    inspecting: '正在检查文件',
    restoring: '正在恢复数据',
  },
  errors: {
    notBackup: '此文件不是 Emberlog 备份，未做任何更改。表格文件请使用“导入 CSV”。',
    newerVersion: '此备份来自更新版本的 Emberlog，未做任何更改。请更新应用后重试。',
    damaged: '此备份不完整或已被修改，未做任何更改。请尝试其他副本。',
    tooLarge: '备份最大为 {{size}} MB，未做任何更改。',
    failed: '操作失败，未做任何更改。请确认手机有可用空间后重试。',
  },
  reminder: {
    title: '备份你的记录',
    text: '最近一个月没有备份',
    dismiss: '下个月再提醒',
  },
};
