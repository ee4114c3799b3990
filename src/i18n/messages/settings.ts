import { defineMessages } from '../define-messages';

export const settings = defineMessages({
  en: {
    title: 'Settings',
    sheetDefaults: 'Defaults for new sheets',
    general: 'General',
    animationSpeed: 'Stroke animation',
    language: { label: 'Language', system: 'System', 'zh-Hans': '简体中文', en: 'English' },
    clear: {
      action: 'Clear all data',
      title: 'Clear all data?',
      message:
        'This deletes every sheet, check-in and tracing result, your recent lessons and characters, any text you have typed, and the app’s copies of exports and photos. It cannot be undone.\n\nYour settings, and files you saved outside the app, are kept.',
      confirm: 'Delete everything',
      done: 'All data cleared',
      dataFailed: 'Could not clear your data. Nothing was deleted.',
      filesFailed:
        'Your sheets and records are deleted, but some copies of exports and photos are still on this device.',
    },
    about: {
      title: 'About',
      appName: 'Handwriting Practice',
      version: 'Version {{version}}',
      tagline: 'Free, with no ads and no account',
      privacy: {
        title: 'Privacy',
        localTitle: 'Nothing leaves this device',
        localMessage:
          'Sheets, photos and practice records stay here unless you print or share them. The app works offline and collects no personal information.',
        backupTitle: 'No cloud backup',
        backupMessage:
          'A new phone starts empty, and deleting the app deletes your data. Export the sheets you want to keep as PDFs.',
      },
      textbooks: {
        title: 'Textbook editions',
        message:
          'Lessons follow the national Chinese textbooks (统编版). If your printing differs, add or untick characters on the lesson page.',
        edition: '{{edition}} ed.',
      },
      readings: {
        title: 'Pinyin readings',
        message:
          'Readings are machine-compiled and have not been reviewed by a teacher. Where one differs from your textbook, follow the book.',
      },
      credits: {
        title: 'Credits',
        message:
          'Stroke order comes from Make Me a Hanzi, based on fonts by Arphic Technology. The typefaces are open fonts.',
      },
    },
    licences: { title: 'Licences', data: 'Character data', font: 'Typefaces', library: 'Software' },
  },
  'zh-Hans': {
    title: '设置',
    sheetDefaults: '新字帖的默认样式',
    general: '通用',
    animationSpeed: '笔顺动画',
    language: { label: '语言', system: '跟随系统', 'zh-Hans': '简体中文', en: 'English' },
    clear: {
      action: '清除全部数据',
      title: '清除全部数据？',
      message:
        '将删除所有字帖、打卡和描红记录、最近用过的课文和汉字、已输入的文字，以及应用内暂存的导出文件和照片，删除后无法恢复。\n\n各项设置和已存到应用外的文件会保留。',
      confirm: '全部删除',
      done: '已清除全部数据',
      dataFailed: '没能清除，数据都还在。',
      filesFailed: '字帖和记录已删除，但还有暂存的导出文件和照片没能删掉。',
    },
    about: {
      title: '关于',
      appName: '习字帖',
      version: '版本 {{version}}',
      tagline: '完全免费，没有广告，无需注册',
      privacy: {
        title: '隐私',
        localTitle: '数据只留在本机',
        localMessage:
          '除非你自己打印或分享，字帖、照片和练习记录都不会离开这台设备。应用无需联网，也不收集个人信息。',
        backupTitle: '没有云备份',
        backupMessage: '换新手机后数据是空的，卸载应用也会删除数据。想留存的字帖，请导出为 PDF。',
      },
      textbooks: {
        title: '教材版本',
        message: '生字依据统编版小学语文课本。与手中课本不同时，可在课文里增删生字。',
        edition: '{{edition}} 版',
      },
      readings: {
        title: '拼音读音',
        message: '读音由程序整理，未经教师审校。如与课本不同，请以课本为准。',
      },
      credits: {
        title: '致谢',
        message: '笔顺数据来自 Make Me a Hanzi，源自文鼎科技的字体。所用字体均为开源字体。',
      },
    },
    licences: { title: '开源许可', data: '汉字数据', font: '字体', library: '软件' },
  },
});
