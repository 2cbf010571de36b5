export const schedule = {
  title: '排班',
  kinds: { week: '每周固定', rotation: '轮班' },
  save: { week: '改用每周固定', rotation: '保存轮班' },
  rotationKept: '你现在用的是轮班。改用每周固定后，轮班设置仍会保留。',
  dayNumber: '第 {{number}} 天',
  rotationOf: '{{days}} 天一轮',
  fromTo: '{{first}}至{{last}}',
  noWorkDays: '没有工作日',
  hoursVary: '每天时段不同',
  inSegments: '{{range}} · {{count}} 段',
  workDays_other: '个工作日',
  paidPer: { week: '每周计薪', rotation: '每轮计薪' },
};

export const rotation = {
  startFrom: '选个模板',
  presets: {
    alternatingWeeks: { name: '大小周', hint: '单休、双休交替' },
    dayNight: { name: '白夜休休', hint: '四班两倒，每班 12 小时' },
    fourOnTwoOff: { name: '上四休二', hint: '四个白班，休两天' },
    roundTheClock: { name: '上 24 休 48', hint: '上一整天，休两天' },
    blank: { name: '自定义', hint: '2 到 84 天的任意周期' },
  },
  replaceQuestion: {
    title: '替换现在的排班？',
    message: '你刚才修改过的排班会被模板替换。',
    confirmLabel: '替换',
  },
  cycle: '轮班周期',
  length: '几天一轮',
  lineUp: '对齐日期',
  today: '今天（{{date}}）是第几天',
  thisWeek: '本周',
  weekOf_other: '本周上 {{count}} 天',
  preview: '未来两周',
  holidaysOff: '倒班通常节假日照常上班，所以已关闭法定节假日。',
};

export const day = {
  work: '工作',
  unpaid: '不计薪',
  lunch: '休息',
  segment: '时段 {{number}}',
  start: '开始',
  end: '结束',
  startsNextDay: '次日开始',
  endsNextDay: '次日结束',
  fullDay: '24 小时班',
  makeFullDay: '设为 24 小时班',
  addSegment: '添加时段',
  full: '每天最多 6 个时段。',
  restHint: '添加时段，这天就成了工作日。',
  copy: { week: '复制到工作日', rotation: '复制到其他天' },
  confirmCopy: '复制',
  willCopy: '这些时段也会覆盖：{{days}}。',
};

export const holidays = {
  title: '法定节假日',
  on: '含调休，收录至 {{year}} 年',
  off: '不跟随',
  missingYear:
    '当前版本还没有 {{year}} 年的放假安排，这一年按平时的排班计算。你可以在“特殊日期”里自行添加。',
  names: {
    newYear: '元旦',
    springFestival: '春节',
    qingming: '清明节',
    labourDay: '劳动节',
    dragonBoat: '端午节',
    midAutumn: '中秋节',
    nationalDay: '国庆节',
  },
};

export const overrides = {
  title: '特殊日期',
  hint: '放假、调休与补班',
  previousMonth: '上个月',
  nextMonth: '下个月',
  empty: {
    title: '这个月一切照常',
    message: '点一个日期，可以设为放假、补班或改时段。',
  },
  brief: { off: '休', makeUp: '班', ownHours: '{{hours, number(maximumFractionDigits: 1)}}时' },
  rows: {
    public: {
      holiday: { name: '{{holiday}}', origin: '法定节假日' },
      makeUp: { name: '补班', origin: '{{holiday}}调休' },
    },
    override: {
      holiday: { name: '放假', origin: '自己添加' },
      makeUp: { name: '补班', origin: '自己添加' },
      ownHours: { name: '单独时段', origin: '自己添加' },
    },
    pattern: { workday: { name: '工作日', origin: '平时的时段' } },
  },
  warnings: {
    empty: '没有时段：参照的那天是休息日',
    cutShort: '被前一个班占去了一部分',
    swallowed: '时段全被前一个班占去了',
  },
  addTitle: '添加日期',
  replaces: '这一天已经调整过，保存后会被替换。',
  type: '这一天',
  types: { holiday: '放假', workday: '上班' },
  hoursOf: '按哪天的时段',
  before: '现在',
  after: '保存后',
  effects: {
    monthly: '按月薪计算时，不论当天上多久，日薪都一样。',
    hourly: '按时薪计算时，上多久算多久。',
  },
  delete: '删除这项调整',
};
