export const widget = {
  setPay: '打开应用设置薪资',
  expired: '打开应用刷新一下',
  nextWorkDay: '下一个工作日',
};

export const countdown = {
  untilEnd: '距下班',
  untilStart: '距上班',
};

export const liveCard = {
  title: '实时卡片',
  description: '上班时在锁屏上显示今日已赚',
  hideOnBackground: '退到后台时隐藏',
  hideOnBackgroundHint: '离开应用，卡片就消失',
  blocked: {
    liveActivities: '请在系统设置中开启实时活动',
    notifications: '请在系统设置中开启通知',
  },
  blockedHint: '开启后才能显示实时卡片',
  offer: {
    title: '放到锁屏上看',
    message: '上班时，实时卡片会显示今日已赚。看到屏幕的人都能看到金额。',
    accept: '开启',
    decline: '不用了',
    accepted: '实时卡片已开启',
  },
  earnedToday: '今日已赚',
  asOf: '截至 {{time}}',
};
