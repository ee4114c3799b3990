import { defineMessages } from '../define-messages';

export const home = defineMessages({
  en: {
    title: 'Home',
    checkIn: {
      done: 'Checked in',
      pending: 'Not checked in',
      streak: '{{dayCount}}-day streak',
    },
    textbook: {
      title: 'Textbook',
      chooseLesson: 'Lessons',
      makeSheet: 'Make this lesson’s sheet',
      invitation: {
        title: 'Follow the school textbook',
        message: 'Grades 1 to 6. Choose a volume, and the next lesson will be waiting here.',
        action: 'Choose a textbook',
      },
      finished: {
        title: 'That was the last lesson',
        message: 'Move on to the next volume, or go back over any lesson.',
        lastVolumeMessage: 'This is the last of the 12 volumes. Go back over any lesson.',
        action: 'Start {{volume}}',
        lastVolumeAction: 'Choose a lesson',
      },
    },
    tiles: {
      penControl: 'Pen control',
      strokeOrder: 'Stroke order',
      classics: 'Classics',
      alphanumeric: 'Pinyin, English, Numbers',
      freeText: 'Free text',
      photo: 'Photo',
    },
    recent: {
      title: 'Recent sheets',
      showAll: 'See all',
      empty: 'Sheets that you save or print appear here.',
    },
  },
  'zh-Hans': {
    title: '首页',
    checkIn: {
      done: '今日已打卡',
      pending: '今日未打卡',
      streak: '连续 {{dayCount}} 天',
    },
    textbook: {
      title: '课本同步',
      chooseLesson: '选课文',
      makeSheet: '生成本课字帖',
      invitation: {
        title: '跟着课本练字',
        message: '一至六年级，选好课本，打开就是下一课。',
        action: '选择课本',
      },
      finished: {
        title: '已到本册最后一课',
        message: '可以开始下一册，也可以挑一课再练练。',
        lastVolumeMessage: '这是小学的最后一册了，挑一课再练练吧。',
        action: '开始{{volume}}',
        lastVolumeAction: '挑一课复习',
      },
    },
    tiles: {
      penControl: '控笔训练',
      strokeOrder: '笔顺',
      classics: '古诗国学',
      alphanumeric: '拼音·英文·数字',
      freeText: '自由输入',
      photo: '拍照识字',
    },
    recent: {
      title: '最近的字帖',
      showAll: '全部',
      empty: '保存或打印过的字帖会出现在这里。',
    },
  },
});
