export const handover = {
  action: '移交',
  choose: '请选择',
  alone: {
    title: '没有可移交的对象',
    body: '客户可在你和下属之间移交。',
  },
  customers: {
    confirm_zero: '请选择客户',
    confirm_other: '移交 {{count, number}} 个客户',
    owner: '新负责人',
    hint: '原负责人从今天起未完成的拜访点会一并移交，历史拜访仍归原拜访人。',
    progress: '正在移交',
    progressValue: '{{movedCount, number}} / {{totalCount, number}}',
    done_zero: '这些客户已由此人负责',
    done_other: '已移交 {{count, number}} 个客户',
  },
  stops: {
    title: '转移拜访点',
    from: '开始日期',
    to: '结束日期',
    recipient: '转给',
    hint: '未完成的拜访点保持原日期和顺序，不会重复安排。客户负责人不变。',
    emptyHint: '这些日期没有未完成的拜访点。',
    confirm_other: '转移 {{count, number}} 个拜访点',
    done_zero: '没有可转移的拜访点',
    done_other: '已转移 {{count, number}} 个拜访点',
  },
} as const;
