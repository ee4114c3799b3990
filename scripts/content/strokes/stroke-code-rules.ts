import type { StrokeName } from '@/content/stroke-names';

// cnchar-order describes a character as one letter per stroke, and gives some pairs of different
// strokes the same letter. These rules tell them apart by the component that they occur in.

/** A sticky pattern for one stroke in its context, and its name: null where sources disagree. */
type StrokeCodeRule = readonly [pattern: RegExp, name: StrokeName | null];

/** The first rule that matches applies. */
export const STROKE_CODE_RULES: readonly StrokeCodeRule[] = [
  [/[dk]/y, '点'],
  [/j/y, '横'],
  [/f/y, '竖'],
  [/s/y, '撇'],
  [/l/y, '捺'],
  [/i/y, '提'],
  [/c/y, '横折'],
  [/r/y, '横折钩'],
  [/p/y, '横折提'],
  [/a/y, '横折折撇'],
  [/q/y, '横折折折'],
  [/h/y, '竖提'],
  [/u/y, '竖弯钩'],
  [/z/y, '竖折折钩'],
  [/m/y, '撇点'],
  [/n/y, '撇折'],
  [/t/y, '弯钩'],

  [/(?<=e)g(?=[ji]|$)/y, null], // 子, 了: 竖钩 or 弯钩
  [/(?<=sjj)g/y, null], // 手: 竖钩 or 弯钩
  [/g/y, '竖钩'],

  [/(?<=cs)b/y, '竖弯'], // 四, 西, 酉
  [/b/y, '竖折'],

  [/(?<=[dk])y(?=k)/y, '卧钩'], // 心, 必
  [/y/y, '斜钩'],

  [/w(?=f)/y, '横撇弯钩'], // 阝
  [/w(?=s)/y, '横折折折钩'], // 乃, 场

  [/x(?=k)/y, '竖折撇'], // 专
  [/x(?=j)/y, '竖折折'], // 鼎

  [/(?<=s)v/y, '横折弯'], // 朵, 没
  [/(?<=f)v/y, '横折折'], // 凹

  [/(?<=sjj)o/y, '横斜钩'], // 气
  [/(?<=s)o(?=[se]k)/y, '横斜钩'], // 风, 凤
  [/^o(?=sk$)/y, '横斜钩'], // 飞
  [/(?<!s)o(?=jf$)/y, '横斜钩'], // 讯, 汛
  [/(?<=s|jh)o(?=k$)/y, '横折弯钩'], // 丸, 凡, 瓦
  [/o$/y, '横折弯钩'], // 九, 几, 乙

  [/(?<=s)e(?=h)/y, '横钩'], // 饣
  [/(?<=s)e(?=gs)/y, '横钩'], // 尔
  [/(?<=s)e(?=sl$)/y, '横钩'], // 欠
];
