export const pay = {
  title: '薪资',
  mode: '计薪方式',
  modes: { monthly: '月薪', hourly: '时薪' },
  amounts: { monthly: '每月工资', hourly: '每小时工资' },
  summary: { monthly: '月薪 {{amount}}', hourly: '时薪 {{amount}}' },
  notSet: '还没设置',
  rates: { daily: '每天', hourly: '每小时', perSecond: '每秒' },
  aDay: '日薪 {{amount}}',
  nextWorkDay: '下一个工作日：{{date}}',
  basis: {
    title: '日薪怎么算',
    standard: '按标准计薪天数',
    schedule: '按我的排班',
    days: '每月计薪 {{days, number(maximumFractionDigits: 2)}} 天',
  },
};

export const settings = {
  title: '设置',
  work: '工作',
  privacy: '隐私与锁屏',
  feel: '体验',
  privacyDefault: '启动时隐藏金额',
  haptics: '触感反馈',
  animations: '动画效果',
  reset: '重置所有数据',
  resetQuestion: {
    title: '重置所有数据？',
    message: '薪资、排班、记录和设置都会从这台手机上删除，且无法恢复。',
    confirmLabel: '重置',
  },
};
