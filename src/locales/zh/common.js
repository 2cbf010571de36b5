const WEEKDAYS = ['日', '一', '二', '三', '四', '五', '六'];
const NAMED_WEEKDAYS = WEEKDAYS.map((day) => `周${day}`);
const MONTHS = Array.from({ length: 12 }, (_, index) => `${index + 1}月`);

export const common = {
  appName: '薪滴',
  add: '添加',
  back: '返回',
  cancel: '取消',
  close: '关闭',
  comma: '、',
  decrease: '{{label}}：减一',
  increase: '{{label}}：加一',
  delete: '删除',
  deleted: '已删除',
  deleteNamed: '删除{{name}}',
  deleteQuestion: '删除“{{name}}”？',
  deleteWarning: '删除后无法恢复。',
  done: '完成',
  edit: '编辑',
  hideAmounts: '隐藏金额',
  showAmounts: '显示金额',
  save: '保存',
  saved: '已保存',
  notSaved: '保存失败，请重试。',
  tryAgain: '重试',
  discard: {
    title: '放弃修改？',
    message: '这里的修改还没有保存。',
    confirmLabel: '放弃',
    cancelLabel: '继续编辑',
  },
};

export const states = {
  working: '上班中',
  lunch: '休息中',
  off: '下班时间',
  rest: '休息日',
};

export const time = {
  weekdays: { long: NAMED_WEEKDAYS, short: NAMED_WEEKDAYS, column: WEEKDAYS },
  months: { long: MONTHS, short: MONTHS },
  dates: {
    full: '{{year}}年{{month}}{{day}}日 {{weekday}}',
    long: '{{month}}{{day}}日 {{weekday}}',
    medium: '{{month}}{{day}}日 {{weekday}}',
    short: '{{month}}{{day}}日',
    month: '{{year}}年{{month}}',
    rangeStart: '{{month}}{{day}}日',
    rangeEnd: '{{day}}日',
  },
  yesterday: '昨天',
  today: '今天',
  tomorrow: '明天',
  moment: '{{day}} {{time}}',
  daysClock: '{{days}} 天 {{clock}}',
  hoursMinutes: '{{hours}} 小时 {{minutes}} 分',
  hours: '{{hours}} 小时',
  minutes: '{{minutes}} 分钟',
  seconds: '{{seconds}} 秒',
  paid: '计薪 {{duration}}',
};

export const invalid = {
  empty: '请输入数字。',
  notANumber: '只能填数字，例如 1250.50。',
  negative: '不能是负数。',
  separators: '请检查小数点和逗号，例如 1,250.50。',
  ambiguous: '分不清是千分位还是小数点，请写成 21750 或 21.75。',
  tooPrecise: '最多两位小数。',
  tooManyDigits: '数字太长了。',
  notWhole: '请输入整数。',
  outOfRange: '请输入 {{min, number}} 到 {{max, number}} 之间的数。',
  noName: '请输入名称。',
  nameTooLong: '最多 {{max}} 个字。',
  notOneSymbol: '请选择或输入一个表情。',
};

export const problems = {
  saveFailed: '保存失败。你填的内容还在，请重试。',
  overlapTitle: '时段重叠',
  overlap: '标红的时段有重叠。只有休息可以放在工作时段中间。',
  noLength: '标红的时段开始和结束时间相同。',
  collision:
    '{{earlier.name}}的班要上到次日 {{earlier.time}}，而{{later.name}} {{later.time}} 就开始了。',
  startsNextDay: '第一个时段必须从当天开始，请关掉它的 +1。',
  pastSecondMidnight: '标了 +1 的时段必须在午夜前结束。',
  tooManySegments: '每天最多 6 个时段，中间的休息会把工作时段一分为二。',
  emptyWorkday: '上班日需要有时段。请选一个有班的日子，或添加时段。',
  tooManyOverrides: '特殊日期已达 {{max, number}} 个上限，请先删除一个。',
  listFull: '最多 {{max}} 项，请先删除一项再添加。',
};

export const trouble = {
  failed: {
    title: '无法打开数据',
    message: '数据没有被改动。如果重试无效，可以重置后重新开始。',
  },
  tooNew: {
    title: '请更新薪滴',
    message: '这些数据来自更新的版本，已原样保留。',
  },
  crashed: {
    title: '出了点问题',
    message: '这个页面没能显示，已保存的数据不受影响。',
  },
  reset: '重置数据',
};
