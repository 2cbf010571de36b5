export const onboarding = {
  headline: '看着工资，\n一秒一秒到账。',
  promise: '无需注册，数据只留在这台手机上。',
  finish: '开始赚钱',
  skip: '先跳过',
};

export const home = {
  greetings: {
    morning: '早上好',
    afternoon: '下午好',
    evening: '晚上好',
    night: '夜深了',
    nightShift: '夜班辛苦了',
  },
  earnedToday: '今日已赚',
  spokenAmount: '今日已赚 {{amount}}',
  spokenHint: '看看能买些什么',
  everySecond: '每秒 +{{amount}}',
  pausedUntil: '歇一会儿，{{time}} 继续',
  startsAt: '{{time}} 开工',
  dayDone: '今天的钱赚完啦',
  resting: '今天不上班，好好休息',
  onHoliday: '法定节假日，好好休息',
  done: '已完成',
  progress: '今日工作进度',
  offWorkIn: '距下班',
  workStartsIn: '距上班',
  noWorkAhead: '未来一年都没有排班',
  openSchedule: '去设置上班时间',
  setPay: '设置薪资',
  setPayHint: '设好就能看着它涨',
  shiftOf: '{{weekday}}的班',
  changeToday: '调整今天',
  noHours: '不上班',
  lastShift: '上一班 {{amount}}，{{time}} 下班',
  nextDays: '未来 7 天',
  slackingFor: '已摸鱼 {{time}}',
  soFar: '已赚 {{amount}}',
  tiles: {
    slack: '摸鱼',
    equivalents: '等价物',
    compare: '比一比',
    calculator: '计算器',
  },
};

export const reasons = {
  week: '每周排班',
  rotation: '轮班第 {{number}} 天，共 {{length}} 天',
  holiday: '{{holiday}}假期',
  workday: '{{holiday}}调休补班',
  override: '你调整过',
};
