import { defineMessages } from '../define-messages';

export const photoScan = defineMessages({
  en: {
    title: 'Photo scan',
    start: {
      title: 'Turn any page into a sheet',
      tip: 'Lay the page flat in good light, and hold the phone straight above it.',
      privacy: 'Your photo stays on this device.',
    },
    pick: { camera: 'Take a photo', library: 'Choose from photos' },
    pickAgain: { camera: 'Retake', library: 'Change' },
    pickFailed: {
      camera: 'Could not open the camera. Try again, or choose from your photos.',
      library: 'Could not open that photo. Try again, or choose another one.',
    },
    denied: {
      camera: 'Camera access is off',
      library: 'Photo access is off',
      both: 'Camera and photo access are off',
      message:
        'Reading a page needs a photo of it, which stays on this device. You can allow access in system settings.',
      stillDenied: 'Access is still off. Allow it in system settings first.',
      openSettings: 'Open system settings',
      openSettingsFailed: 'Could not open system settings. Open them from your home screen.',
      typeInstead: 'Type the text instead',
    },
    photo: 'Your photo',
    crop: {
      hint: 'Drag the corners to frame the text.',
      reset: 'Reset',
      recognize: 'Read text',
      recognizing: 'Reading the text on this device…',
      noText: 'No text found — try a clearer, flatter photo.',
      failed:
        'Could not crop the photo. Check the free space on this device, or tap Reset to read all of it.',
    },
    review: {
      label: 'Text from the photo',
      summary: 'Check the text',
      detail: 'Tap it to fix a mistake',
    },
    discard: { title: 'Discard your corrections?', keep: 'Keep editing', confirm: 'Discard' },
    merge: {
      title: 'Free text already has some text',
      append: 'Add to the end',
      replace: 'Replace it',
    },
  },
  'zh-Hans': {
    title: '拍照识字',
    start: {
      title: '拍一页书，变成字帖',
      tip: '把书页放平，光线亮一些，从正上方拍。',
      privacy: '照片只在本机识别，不会上传。',
    },
    pick: { camera: '拍照', library: '从相册选择' },
    pickAgain: { camera: '重拍', library: '换一张' },
    pickFailed: {
      camera: '没能打开相机，请重试，或从相册选择。',
      library: '没能打开这张照片，请重试，或换一张。',
    },
    denied: {
      camera: '相机权限未开启',
      library: '相册权限未开启',
      both: '相机和相册权限未开启',
      message: '识别文字需要一张书页的照片，照片不会上传。可以在系统设置里开启权限。',
      stillDenied: '权限还没有开启，请先到系统设置里打开。',
      openSettings: '打开系统设置',
      openSettingsFailed: '没能打开系统设置，请从手机桌面进入。',
      typeInstead: '改为手动输入',
    },
    photo: '你的照片',
    crop: {
      hint: '拖动四个角，框出要练的文字。',
      reset: '还原',
      recognize: '识别文字',
      recognizing: '正在本机识别文字…',
      noText: '没有识别到文字，请把书页放平，拍清楚一些。',
      failed: '没能裁剪照片。请检查手机存储空间，或点“还原”识别整张照片。',
    },
    review: { label: '识别出的文字', summary: '核对一下文字', detail: '有错字可以直接修改' },
    discard: { title: '放弃刚才的修改？', keep: '继续修改', confirm: '放弃' },
    merge: { title: '“自由输入”里已经有文字', append: '接在后面', replace: '替换原有文字' },
  },
});
